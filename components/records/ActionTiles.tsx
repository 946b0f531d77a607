import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  IconTile,
  PressablePanel,
  Row,
  type Action,
  type IconName,
} from '@/components/ui';
import { spacing, type Tone } from '@/theme';

export interface TileAction extends Action {
  icon: IconName;
  tone?: Tone;
}

/** A row of up to four equal tiles, for a record's secondary actions. */
export function ActionTiles({ actions }: { actions: TileAction[] }): ReactElement | null {
  if (actions.length === 0) return null;
  return (
    <Row align="stretch">
      {actions.map(({ label, icon, tone, onPress }) => (
        <PressablePanel key={label} label={label} onPress={onPress} fill style={styles.tile}>
          <IconTile name={icon} tone={tone} />
          <AppText
            variant="badge"
            isCentered
            numberOfLines={label.includes(' ') ? 2 : 1}
            adjustsFontSizeToFit
          >
            {label}
          </AppText>
        </PressablePanel>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', gap: 6, paddingHorizontal: 0, paddingVertical: spacing.md },
});
