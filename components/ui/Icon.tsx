import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, useColors, type Tone } from '@/theme';
import { getTextColor, type TextTone } from './AppText';

export type IconName = ComponentProps<typeof Ionicons>['name'];

export const ICON_FONT_ASSET = Ionicons.font;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: TextTone;
  color?: string;
}

/** Decorative: the text or control beside it carries the meaning. */
export function Icon({ name, size = 20, tone = 'primary', color }: IconProps): ReactElement {
  const colors = useColors();
  return (
    <Ionicons aria-hidden name={name} size={size} color={color ?? getTextColor(colors, tone)} />
  );
}

export function IconTile({ name, tone = 'accent' }: { name: IconName; tone?: Tone }): ReactElement {
  const backgroundColor = useColors().tones[tone].fill;
  return (
    <View style={[styles.tile, { backgroundColor }]}>
      <Icon name={name} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: radius.field - 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
