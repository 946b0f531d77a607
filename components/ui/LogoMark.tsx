import type { ReactElement } from 'react';
import { Image } from 'expo-image';

const APP_ICON = require('@/assets/logo.png');

export function LogoMark({ size = 76 }: { size?: number }): ReactElement {
  return <Image accessibilityLabel="" source={APP_ICON} style={{ width: size, height: size }} />;
}
