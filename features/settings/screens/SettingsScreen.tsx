import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Screen } from '@/components/layout';
import {
  AppText,
  Avatar,
  Button,
  Column,
  ListRow,
  Row,
  RowGroup,
  Section,
  Segments,
  type Option,
} from '@/components/ui';
import { ROUTES } from '@/constants/routes';
import { ROLE_LABELS } from '@/lib/format/names';
import { useAppDispatch, useAppSelector, useCurrentUser } from '@/lib/hooks/use-app';
import { useCachedQuery } from '@/lib/hooks/use-cached-query';
import { preferencesChanged, type Preferences } from '@/lib/store/preferences-slice';
import { spacing } from '@/theme';
import { CredentialsSection } from '../components/CredentialsSection';
import { NotificationSettings } from '../components/NotificationSettings';
import { SignOutSheet } from '../components/SignOutSheet';
import { getTimeZoneOption } from '../time-zones';

const THEME_OPTIONS: Option<Preferences['theme']>[] = [
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
  { value: 'system', label: 'Match phone' },
];

export function SettingsScreen(): ReactElement {
  // The response updates the session's user, which is what the screen shows.
  const query = useCachedQuery('getCurrentUser', undefined);
  const { id, name, email, role, organization } = useCurrentUser();
  const theme = useAppSelector((state) => state.preferences.theme);
  const dispatch = useAppDispatch();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);

  return (
    <Screen title="Settings" query={query} gap="lg">
      <RowGroup>
        <Row gap="lg" style={styles.profile}>
          <Avatar name={name} size="large" />
          <Column gap="none" fill>
            <AppText variant="title">{name}</AppText>
            <AppText tone="secondary">{ROLE_LABELS[role]}</AppText>
            <AppText variant="caption" tone="muted">
              {email}
            </AppText>
          </Column>
        </Row>
        <ListRow
          icon="business-outline"
          title={organization.name}
          subtitle={`${getTimeZoneOption(organization.timeZone).label} time`}
          onPress={role === 'coordinator' ? () => router.push(ROUTES.organization) : undefined}
        />
        {role === 'coordinator' && !organization.onCallPhone && (
          <ListRow
            icon="call-outline"
            tone="warning"
            title="Add an on-call number"
            subtitle="Workers are offered it after a serious incident"
            onPress={() => router.push(ROUTES.organization)}
          />
        )}
      </RowGroup>
      <NotificationSettings />
      <Section title="Appearance" variant="overline">
        <Segments
          kind="radio"
          label="Theme"
          options={THEME_OPTIONS}
          value={theme}
          onChange={(value) => dispatch(preferencesChanged({ theme: value }))}
        />
      </Section>
      {role === 'worker' && <CredentialsSection workerId={id} />}
      <Button
        variant="secondary"
        icon="log-out-outline"
        label="Sign out"
        onPress={() => setIsSignOutOpen(true)}
      />
      {isSignOutOpen && <SignOutSheet onClose={() => setIsSignOutOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  profile: { padding: spacing.lg },
});
