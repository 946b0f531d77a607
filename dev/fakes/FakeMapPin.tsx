import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useColors } from '@/theme';

const STREETS = 'M0 22 360 0M0 58 360 92M60 0l60 104M170 0l16 104M290 0l-24 104';

/** A drawn map in place of Google's. */
export function FakeMapPin(): ReactElement {
  const colors = useColors();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 360 104" preserveAspectRatio="xMidYMid slice">
      <Rect width={360} height={104} fill={colors.raisedSurface} />
      <Path d={STREETS} stroke={colors.tones.neutral.border} strokeWidth={6} fill="none" />
      <Circle cx={178} cy={52} r={36} fill={colors.accentFill} opacity={0.25} />
      <Circle
        cx={178}
        cy={52}
        r={9}
        fill={colors.accentFill}
        stroke={colors.onAccent}
        strokeWidth={3}
      />
    </Svg>
  );
}
