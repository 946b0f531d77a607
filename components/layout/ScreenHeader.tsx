import { router } from 'expo-router';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AppText, Avatar, IconButton, Panel, Row, Touchable } from '@/components/ui';
import { ROUTES } from '@/constants/routes';
import { useAppSelector, useCurrentUser } from '@/lib/hooks/use-app';
import { radius, spacing, useColors } from '@/theme';
import { goBack, OpenMenuContext } from './navigation';

const MAX_SHOWN_COUNT = 99;

function AlertsButton(): ReactElement {
  const colors = useColors();
  const unreadCount = useAppSelector((state) => state.badgeCounts.unreadAlerts);
  return (
    <View>
      <IconButton
        icon="notifications-outline"
        variant="surface"
        label={unreadCount > 0 ? `Alerts, ${unreadCount} unread` : 'Alerts'}
        onPress={() => router.navigate(ROUTES.alerts)}
      />
      {unreadCount > 0 && (
        <View aria-hidden style={[styles.count, { backgroundColor: colors.countFill }]}>
          <AppText variant="badge" tone="onAccent" maxFontSizeMultiplier={1}>
            {Math.min(unreadCount, MAX_SHOWN_COUNT)}
          </AppText>
        </View>
      )}
    </View>
  );
}

export interface ScreenHeaderProps {
  title: string;
  /** A badge or a small button at the end of the pill. */
  headerAccessory?: ReactNode;
}

export function ScreenHeader({ title, headerAccessory }: ScreenHeaderProps): ReactElement {
  const openMenu = useContext(OpenMenuContext);
  const user = useCurrentUser();
  function showMenu(): void {
    Keyboard.dismiss();
    openMenu?.();
  }

  return (
    <Row>
      <Panel shape="pill" isFlush style={styles.pill}>
        {openMenu ? (
          <IconButton icon="menu" label="Open menu" onPress={showMenu} />
        ) : (
          <IconButton icon="chevron-back" label="Back" onPress={goBack} />
        )}
        <AppText
          role="heading"
          variant="headline"
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={0.75}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </AppText>
        {headerAccessory}
      </Panel>
      {openMenu && (
        <>
          <AlertsButton />
          <Touchable
            label="Profile and settings"
            onPress={() => router.navigate(ROUTES.settings)}
            style={styles.profile}
          >
            <Avatar name={user.name} />
          </Touchable>
        </>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 2,
    paddingRight: spacing.md,
  },
  title: { flexGrow: 1, minWidth: 56, marginRight: spacing.sm },
  count: {
    position: 'absolute',
    top: 0,
    right: -2,
    minWidth: 18,
    height: 18,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  profile: { alignItems: 'center' },
});
