import { Image, type ImageSource } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '@/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

const DIAMETERS = { small: 36, medium: 44, large: 52, profile: 80 };

export interface AvatarProps {
  name: string;
  size?: keyof typeof DIAMETERS;
  source?: ImageSource;
  /** For an avatar on a FeaturePanel. */
  isOnAccent?: boolean;
}

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/);
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords
    .map((word) => [...(word ?? '')][0])
    .join('')
    .toUpperCase();
}

export function Avatar({ name, size = 'medium', source, isOnAccent }: AvatarProps): ReactElement {
  const colors = useColors();
  const diameter = DIAMETERS[size];
  const initials = getInitials(name);
  // Derived from the name, so that a person has one colour on every screen.
  const nameHash = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const backgroundColor = isOnAccent
    ? colors.onAccentBorder
    : colors.avatarFills[nameHash % colors.avatarFills.length];
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: diameter, height: diameter, borderRadius: diameter / 2, backgroundColor },
      ]}
    >
      {initials ? (
        <AppText
          variant="headline"
          tone="onAccent"
          maxFontSizeMultiplier={1}
          style={{ fontSize: diameter * 0.36, lineHeight: diameter * 0.5 }}
        >
          {initials}
        </AppText>
      ) : (
        <Icon name="person" size={diameter * 0.45} tone="onAccent" />
      )}
      {source && (
        <Image
          accessibilityLabel=""
          source={source}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
