import { calculateDurationMinutes } from '@domain/period';
import { MOOD_LABELS } from '@domain/report';
import { formatTimeRange } from '@domain/time-format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { WakeUp } from '@/api/generated';
import { AppText, CheckRow, DetailRow, Icon, Row, RowGroup, type IconName } from '@/components/ui';
import { formatMinutes } from '@/lib/format/dates';
import { useTimeZone } from '@/lib/hooks/use-app';
import type { ReportContent } from '@/lib/sync/overlay';
import { spacing } from '@/theme';

interface ReportCardProps {
  report: ReportContent;
  /** The shift's tasks. Without them, only the completed tasks are listed. */
  tasks?: string[];
}

/** "2:10 am – 2:35 am · 25 min" */
export function formatWakeUpTimes(wakeUp: WakeUp, timeZone: string): string {
  return `${formatTimeRange(wakeUp.start, wakeUp.end, timeZone)} · ${formatMinutes(calculateDurationMinutes(wakeUp))}`;
}

function describeMedication({ medicationGiven, medicationDetail }: ReportContent): string {
  if (medicationGiven === null) return '';
  return medicationGiven ? medicationDetail || 'Given' : 'None given';
}

interface ReportAnswer {
  label: string;
  icon: IconName;
  text: string;
}

/** The written parts of a report. Unanswered questions are left out. */
export function listReportAnswers(report: ReportContent, timeZone: string): ReportAnswer[] {
  const answers: ReportAnswer[] = [
    { label: 'Summary', icon: 'document-text-outline', text: report.summary },
    {
      label: 'Mood',
      icon: 'happy-outline',
      text: report.mood ? `${MOOD_LABELS[report.mood - 1]} (${report.mood} of 5)` : '',
    },
    { label: 'Meals and fluids', icon: 'restaurant-outline', text: report.mealsFluids },
    { label: 'Medication', icon: 'medkit-outline', text: describeMedication(report) },
    {
      label: 'Wake-ups',
      icon: 'moon-outline',
      text: report.wakeUps
        .map((wakeUp) => `${formatWakeUpTimes(wakeUp, timeZone)}\n${wakeUp.reason}`)
        .join('\n\n'),
    },
    { label: 'For the next worker', icon: 'swap-horizontal-outline', text: report.handover },
  ];
  return answers.filter(({ text }) => text);
}

/** A shift report, read-only. */
export function ReportCard({ report, tasks = [] }: ReportCardProps): ReactElement {
  const timeZone = useTimeZone();
  // A completed task stays on the record even if it has since been removed from the shift.
  const listedTasks = [...new Set([...tasks, ...report.tasksDone])];
  const answers = listReportAnswers(report, timeZone);
  return (
    <RowGroup>
      {answers.length === 0 && <DetailRow label="Summary">Nothing written yet</DetailRow>}
      {answers.map(({ label, icon, text }) => (
        <DetailRow key={label} label={label} icon={icon}>
          {text}
        </DetailRow>
      ))}
      {listedTasks.length > 0 && (
        <View>
          <Row style={styles.tasksLabel}>
            <Icon name="list-outline" size={18} tone="accent" />
            <AppText variant="label" tone="accent">
              Tasks
            </AppText>
          </Row>
          {listedTasks.map((task) => (
            <CheckRow key={task} label={task} value={report.tasksDone.includes(task)} />
          ))}
        </View>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  tasksLabel: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
