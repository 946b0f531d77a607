import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { PersonPickerSheet } from '@/components/forms';
import { Screen } from '@/components/layout';
import { AppText, ListRow, RowGroup, Section } from '@/components/ui';
import { ROUTES } from '@/constants/routes';
import { IncidentRegisterSheet } from '../components/IncidentRegisterSheet';
import { TemplateRow } from '../components/TemplateRow';
import { IMPORT_KINDS } from '../import-kinds';

export function RecordsScreen(): ReactElement {
  const [openSheet, setOpenSheet] = useState<'incidents' | 'client' | null>(null);
  return (
    <Screen title="Import and export" gap="lg">
      <Section title="Import" variant="overline">
        <RowGroup>
          {(['clients', 'users'] as const).map((kind) => (
            <ListRow
              key={kind}
              icon={IMPORT_KINDS[kind].icon}
              title={IMPORT_KINDS[kind].title}
              subtitle="From a CSV or Excel file"
              onPress={() => router.push(ROUTES.importFile(kind))}
            />
          ))}
        </RowGroup>
      </Section>
      <Section title="Export" variant="overline">
        <RowGroup>
          <ListRow
            icon="wallet-outline"
            tone="success"
            title="Payroll"
            subtitle="Approved hours and kilometres"
            onPress={() => router.navigate(ROUTES.payroll)}
          />
          <ListRow
            icon="warning-outline"
            tone="warning"
            title="Incident register"
            subtitle="For an NDIS audit"
            onPress={() => setOpenSheet('incidents')}
          />
          <ListRow
            icon="reader-outline"
            tone="info"
            title="A client's record"
            subtitle="Supports, reports, notes and incidents"
            onPress={() => setOpenSheet('client')}
          />
        </RowGroup>
        <AppText variant="caption" tone="muted">
          Exports hold personal information. Each one is logged with your name.
        </AppText>
      </Section>
      <Section title="Templates" variant="overline">
        <RowGroup>
          <TemplateRow kind="clients" />
          <TemplateRow kind="users" />
        </RowGroup>
      </Section>
      {openSheet === 'incidents' && <IncidentRegisterSheet onClose={() => setOpenSheet(null)} />}
      {openSheet === 'client' && (
        <PersonPickerSheet
          kind="client"
          includesInactive
          onSelect={(client) => client && router.push(ROUTES.clientRecord(client.id))}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Screen>
  );
}
