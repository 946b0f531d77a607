import { createContext, useContext, useState, type ReactElement, type ReactNode } from 'react';
import type { TimesheetDetail } from '@/api/generated';
import { toRequestFailure } from '@/api/http/request-failure';
import type { Decision } from '@/components/records/decisions/decisions';
import { DecisionSheet } from '@/components/records/decisions/DecisionSheet';
import { ReportCard } from '@/components/records/ReportCard';
import { Sheet } from '@/components/ui';
import { describeFailure } from '@/lib/format/failure';
import { useAppDispatch } from '@/lib/hooks/use-app';
import { useToast } from '@/lib/hooks/use-toast';

interface QueueActions {
  /** Sends the decision at once, with no comment. */
  sendDecision(decision: Decision): void;
  openDecisionSheet(decision: Decision): void;
  openReportSheet(timesheet: TimesheetDetail): void;
  /** The items whose `sendDecision` is in flight. */
  sendingItemIds: string[];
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
  const [sendingItemIds, setSendingItemIds] = useState<string[]>([]);

  // `useAction` would ignore Approve on the next card while this request is in flight.
  async function sendDecision(decision: Decision): Promise<void> {
    setSendingItemIds((ids) => [...ids, decision.itemId]);
    try {
      await decision.send(dispatch, { comment: '', selectedShiftIds: [] });
      showToast(decision.successMessage);
    } catch (error) {
      showToast(describeFailure(toRequestFailure(error)), 'error');
    } finally {
      setSendingItemIds((ids) => ids.filter((id) => id !== decision.itemId));
    }
  }

  const actions: QueueActions = {
    sendDecision,
    openDecisionSheet: setOpenDecision,
    openReportSheet: setOpenTimesheet,
    sendingItemIds,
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
