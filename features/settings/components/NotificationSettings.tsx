import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useUpdateCurrentUserMutation } from '@/api/generated';
import { Banner, Column, ListRow, RowGroup, Section, Segments, SwitchRow } from '@/components/ui';
import { formatMinutes } from '@/lib/format/dates';
import { useAction } from '@/lib/hooks/use-action';
import {
  useAppDispatch,
  useAppSelector,
  useCurrentUser,
  useDeviceServices,
} from '@/lib/hooks/use-app';
import { CLOCK_OUT_REMINDER_DELAY_MINUTES } from '@/lib/reminders/plan-reminders';
import { preferencesChanged, type Preferences } from '@/lib/store/preferences-slice';
import { spacing } from '@/theme';
import { useNotificationPermission } from '../use-notification-permission';

const DEFAULT_LEAD_MINUTES = 60;
const LEAD_OPTIONS = [15, 30, 60, 120].map((value) => ({ value, label: formatMinutes(value) }));

function ReminderSettings(): ReactElement {
  const dispatch = useAppDispatch();
  const { system } = useDeviceServices();
  const { shiftReminderMinutes, isClockOutReminderOn } = useAppSelector(
    (state) => state.preferences,
  );
  const { permission, requestPermission } = useNotificationPermission();
  const isShiftReminderOn = shiftReminderMinutes !== null;
  const isBlocked =
    (isShiftReminderOn || isClockOutReminderOn) && permission !== null && permission !== 'granted';

  async function switchReminder(isOn: boolean, changes: Partial<Preferences>): Promise<void> {
    if (isOn) await requestPermission();
    dispatch(preferencesChanged(changes));
  }

  return (
    <>
      {isBlocked && (
        <Banner
          tone="warning"
          icon="notifications-off-outline"
          title="Reminders are blocked"
          message="Allow notifications on this phone."
          action={{ label: 'Settings', onPress: system.openSettings }}
        />
      )}
      <RowGroup>
        <Column gap="none">
          <SwitchRow
            label="Remind me before each shift"
            description={
              isShiftReminderOn
                ? `${formatMinutes(shiftReminderMinutes)} before it starts`
                : 'On this phone, even with no signal'
            }
            value={isShiftReminderOn}
            onChange={(isOn) =>
              switchReminder(isOn, { shiftReminderMinutes: isOn ? DEFAULT_LEAD_MINUTES : null })
            }
          />
          {isShiftReminderOn && (
            <Column style={styles.leadTime}>
              <Segments
                kind="radio"
                label="How long before"
                options={LEAD_OPTIONS}
                value={shiftReminderMinutes}
                onChange={(minutes) =>
                  dispatch(preferencesChanged({ shiftReminderMinutes: minutes }))
                }
              />
            </Column>
          )}
        </Column>
        <SwitchRow
          label="Remind me to clock out"
          description={`When it's ${CLOCK_OUT_REMINDER_DELAY_MINUTES} min overdue`}
          value={isClockOutReminderOn}
          onChange={(isOn) => switchReminder(isOn, { isClockOutReminderOn: isOn })}
        />
      </RowGroup>
    </>
  );
}

function RosterEmailSetting(): ReactElement {
  const user = useCurrentUser();
  const [updateCurrentUser, { isLoading, originalArgs }] = useUpdateCurrentUserMutation();
  const saveEmailSetting = useAction((emailRosterChanges: boolean) =>
    updateCurrentUser({ body: { emailRosterChanges } }).unwrap(),
  );
  // The switch moves at once, and moves back if the save fails.
  const isEmailOn = (isLoading && originalArgs ? originalArgs.body : user).emailRosterChanges;
  return (
    <RowGroup>
      <SwitchRow
        label="Email me roster changes"
        description="Emails never include client details"
        value={isEmailOn}
        onChange={saveEmailSetting.run}
      />
    </RowGroup>
  );
}

export function NotificationSettings(): ReactElement {
  const { role } = useCurrentUser();
  return (
    <Section title="Notifications" variant="overline">
      {role === 'worker' ? (
        <>
          <ReminderSettings />
          <RosterEmailSetting />
        </>
      ) : (
        // A coordinator has no shifts, so neither reminders nor roster emails apply.
        <RowGroup>
          <ListRow
            icon="mail-outline"
            tone="info"
            title="Serious incidents are emailed to you"
            subtitle="This is always on. Emails never include client details."
          />
        </RowGroup>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  leadTime: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
