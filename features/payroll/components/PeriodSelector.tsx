import { validatePayPeriod, type ExportRange } from '@domain/export-range';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ExportRangeFields, FormSheet } from '@/components/forms';
import { AppText, Icon, IconButton, Panel, Row, Touchable } from '@/components/ui';
import { formatDateRange } from '@/lib/format/dates';
import { useAppForm } from '@/lib/hooks/use-app-form';
import { useToday } from '@/lib/hooks/use-now';
import { getAdjacentPeriod, listPeriodPresets } from '../pay-periods';

interface PeriodSelectorProps {
  period: ExportRange;
  onChange(period: ExportRange): void;
}

function PeriodSheet({
  period,
  onChange,
  onClose,
}: PeriodSelectorProps & { onClose(): void }): ReactElement {
  const today = useToday();
  const form = useAppForm({
    defaultValues: period,
    validate: validatePayPeriod,
    async onSubmit(values) {
      onChange(values);
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      submitLabel="Show these dates"
      title="Pay period"
      subtitle="A shift counts on the day it starts."
      onClose={onClose}
    >
      <ExportRangeFields form={form} presets={listPeriodPresets(today)} />
    </FormSheet>
  );
}

export function PeriodSelector({ period, onChange }: PeriodSelectorProps): ReactElement {
  const dates = formatDateRange(period.from, period.to, useToday());
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Panel shape="pill" isFlush style={styles.selector}>
        <IconButton
          icon="chevron-back"
          label="Previous period"
          onPress={() => onChange(getAdjacentPeriod(period, -1))}
        />
        <Touchable
          label={`Change dates, ${dates}`}
          onPress={() => setIsSheetOpen(true)}
          style={styles.dates}
        >
          <Row justify="center">
            <Icon name="calendar-outline" size={18} tone="accent" />
            <AppText variant="bodyStrong">{dates}</AppText>
          </Row>
        </Touchable>
        <IconButton
          icon="chevron-forward"
          label="Next period"
          onPress={() => onChange(getAdjacentPeriod(period, 1))}
        />
      </Panel>
      {isSheetOpen && (
        <PeriodSheet period={period} onChange={onChange} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  selector: { flexDirection: 'row', alignItems: 'center' },
  dates: { flex: 1 },
});
