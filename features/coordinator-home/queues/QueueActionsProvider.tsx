import { createContext, useContext, useState, type ReactElement, type ReactNode } from 'react';
import type { TimesheetDetail } from '@/api/generated';
import { ReportCard } from '@/components/records/ReportCard';
import { Sheet } from '@/components/ui';
import { useAction } from '@/lib/hooks/use-action';
import { useAppDispatch } from '@/lib/hooks/use-app';
import { useToast } from '@/lib/hooks/use-toast';
import type { Decision } from './decisions';
import { DecisionSheet } from './DecisionSheet';

interface QueueActions {
  /** Sends the decision at once, with no comment. */
  sendDecision(decision: Decision): void;
  openDecisionSheet(decision: Decision): void;
  openReportSheet(timesheet: TimesheetDetail): void;
  /** The item whose `sendDecision` is in flight. */
  sendingItemId: string | null;
}

const QueueActionsContext = createContext<QueueActions | null>(null);

export function useQueueActions(): QueueActions {
  const actions = useContext(QueueActionsContext);
  if (!actions) throw new Error('useQueueActions was called outside QueueActionsProvider');
  return actions;
}

/** Holds the sheets and request state of the cards inside it, since list rows are recycled. */
export function QueueActionsProvider({ children }: { children: ReactNode }): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [openDecision, setOpenDecision] = useState<Decision | null>(null);
  const [openTimesheet, setOpenTimesheet] = useState<TimesheetDetail | null>(null);
  const [lastSentItemId, setLastSentItemId] = useState<string | null>(null);
  const sendAction = useAction(async (decision: Decision) => {
    setLastSentItemId(decision.itemId);
    await decision.send(dispatch, { comment: '', selectedShiftIds: [] });
    showToast(decision.successMessage);
  });

  const actions: QueueActions = {
    sendDecision: sendAction.run,
    openDecisionSheet: setOpenDecision,
    openReportSheet: setOpenTimesheet,
    sendingItemId: sendAction.isRunning ? lastSentItemId : null,
  };
  return (
    <QueueActionsContext value={actions}>
      {children}
      {openDecision && (
        <DecisionSheet decision={openDecision} onClose={() => setOpenDecision(null)} />
      )}
      {openTimesheet?.report && (
        <Sheet
          title="Shift report"
          subtitle={`${openTimesheet.workerName} with ${openTimesheet.clientName}`}
          onClose={() => setOpenTimesheet(null)}
        >
          <ReportCard report={openTimesheet.report} />
        </Sheet>
      )}
    </QueueActionsContext>
  );
}
