import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import type { Shift, ShiftRequest } from '@/api/generated';
import { LoadMoreButton, SectionPlaceholder } from '@/components/layout';
import { Avatar, Button, ListRow, RowGroup, Section } from '@/components/ui';
import { ROUTES } from '@/constants/routes';
import { usePagedQuery } from '@/lib/hooks/use-paged-query';
import { AssignSheet } from '../cover/AssignSheet';

function describeRequest({ message, check }: ShiftRequest): string {
  const findings = check ? [...check.violations, ...check.warnings] : [];
  const findingText = findings.map((finding) => finding.message).join(' · ') || 'No clashes';
  return message ? `“${message}”\n${findingText}` : findingText;
}

export function PendingRequestsSection({ shift }: { shift: Shift }): ReactElement {
  const query = usePagedQuery('listShiftRequests', { shiftId: shift.id, status: 'pending' });
  const [selectedId, setSelectedId] = useState<string>();
  const selected = query.items?.find(({ id }) => id === selectedId);
  return (
    <Section
      title="Requests"
      accessory={
        <Button
          variant="text"
          label="Open Approvals"
          onPress={() => router.navigate(ROUTES.approvals('requests'))}
        />
      }
    >
      {query.items ? (
        <RowGroup>
          {query.items.map((request) => (
            <ListRow
              key={request.id}
              leading={<Avatar name={request.workerName} />}
              title={request.workerName}
              subtitle={describeRequest(request)}
              onPress={
                request.check?.violations.length === 0 ? () => setSelectedId(request.id) : undefined
              }
            />
          ))}
        </RowGroup>
      ) : (
        <SectionPlaceholder query={query} skeletonHeights={[68]} />
      )}
      <LoadMoreButton query={query} label="Show more requests" />
      {selected?.check && (
        <AssignSheet
          shift={shift}
          worker={selected}
          check={selected.check}
          onClose={() => setSelectedId(undefined)}
        />
      )}
    </Section>
  );
}
