import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { CoordinatorHome } from '@/api/generated';
import { AppText, Badge, Column, FeaturePanel, ListRow, RowGroup, Section } from '@/components/ui';
import { ROUTES } from '@/constants/routes';
import { getFirstName } from '@/lib/format/names';
import { useCurrentUser } from '@/lib/hooks/use-app';

type SetupProgress = CoordinatorHome['setupProgress'];

const SETUP_STEPS = [
  {
    progressName: 'hasClient',
    title: 'Add a client',
    subtitle: 'Someone your team supports',
    icon: 'heart-outline',
    href: ROUTES.newClient,
  },
  {
    progressName: 'hasWorker',
    title: 'Add a worker',
    subtitle: 'They sign in with their email',
    icon: 'person-add-outline',
    href: ROUTES.newTeamMember,
  },
  {
    progressName: 'hasShift',
    title: 'Create a shift',
    subtitle: 'Assign it, or leave it open for requests',
    icon: 'calendar-outline',
    href: ROUTES.newShift,
  },
] as const;

/** Undefined once every step is done. */
export function findNextSetupStep(
  progress: SetupProgress,
): (typeof SETUP_STEPS)[number] | undefined {
  return SETUP_STEPS.find(({ progressName }) => !progress[progressName]);
}

export function SetupGuide({ progress }: { progress: SetupProgress }): ReactElement {
  const { name, organization } = useCurrentUser();
  const doneCount = SETUP_STEPS.filter(({ progressName }) => progress[progressName]).length;
  return (
    <>
      <FeaturePanel>
        <AppText variant="overline" tone="onAccent">
          Getting started · {doneCount} of {SETUP_STEPS.length} done
        </AppText>
        <Column gap="xs">
          <AppText role="heading" variant="display" tone="onAccent">
            Welcome, {getFirstName(name)}
          </AppText>
          <AppText tone="onAccent">
            Three steps put the first shift on the roster at {organization.name}.
          </AppText>
        </Column>
      </FeaturePanel>
      <RowGroup>
        {SETUP_STEPS.map(({ progressName, href, ...rowProps }) =>
          progress[progressName] ? (
            <ListRow
              key={progressName}
              title={rowProps.title}
              icon="checkmark"
              tone="success"
              trailing={<Badge tone="success" label="Done" />}
            />
          ) : (
            <ListRow key={progressName} {...rowProps} onPress={() => router.push(href)} />
          ),
        )}
      </RowGroup>
      <Section title="Already have spreadsheets?">
        <RowGroup>
          <ListRow
            icon="cloud-upload-outline"
            tone="info"
            title="Import clients"
            subtitle="From a CSV or Excel file"
            onPress={() => router.push(ROUTES.importFile('clients'))}
          />
          <ListRow
            icon="cloud-upload-outline"
            tone="info"
            title="Import workers"
            subtitle="From a CSV or Excel file"
            onPress={() => router.push(ROUTES.importFile('users'))}
          />
        </RowGroup>
      </Section>
    </>
  );
}
