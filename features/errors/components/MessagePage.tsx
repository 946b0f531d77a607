import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { PageBackground } from '@/components/layout';
import { EmptyState, type EmptyStateProps } from '@/components/ui';
import { MAX_CONTENT_WIDTH } from '@/theme';

/** A page with no header, which needs neither a session nor a navigator. */
export function MessagePage(messageProps: EmptyStateProps): ReactElement {
  return (
    <PageBackground>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState {...messageProps} />
      </ScrollView>
    </PageBackground>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingBottom: 72,
  },
});
