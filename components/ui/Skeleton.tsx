import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, useColors } from '@/theme';
import { Panel } from './Panel';
import { Column } from './Stacks';

const LIST_HEIGHTS = [72, 72, 72, 72, 72];

/** Stands in for a loading screen: one card for each of `heights`, matching the screen's layout. */
export function Skeleton({ heights = LIST_HEIGHTS }: { heights?: number[] }): ReactElement {
  const backgroundColor = useColors().tones.neutral.fill;
  return (
    <Column accessible role="progressbar" aria-label="Loading">
      {heights.map((height, index) => (
        <Panel key={index} style={[styles.card, { height }]}>
          <View style={[styles.line, styles.title, { backgroundColor }]} />
          {height >= 64 && <View style={[styles.line, styles.subtitle, { backgroundColor }]} />}
        </Panel>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { opacity: 0.7 },
  line: { borderRadius: radius.pill },
  title: { width: '45%', height: 14 },
  subtitle: { width: '70%', height: 10 },
});
