import { CREDENTIAL_LABELS } from '@domain/credentials';
import { formatCount } from '@domain/text';
import { formatDateWithYear } from '@domain/time-format';
import type { ReactElement } from 'react';
import type { Credential } from '@/api/generated';
import { ListRow, RowGroup, type IconName } from '@/components/ui';
import type { Tone } from '@/theme';

const STATUS_ICONS: Record<Credential['status'], { icon: IconName; tone: Tone }> = {
  valid: { icon: 'shield-checkmark-outline', tone: 'success' },
  expiring: { icon: 'hourglass-outline', tone: 'warning' },
  expired: { icon: 'alert-circle-outline', tone: 'danger' },
};

function formatExpiry({ status, expiryDate, daysUntilExpiry }: Credential): string {
  const date = formatDateWithYear(expiryDate);
  if (status === 'valid') return `Valid until ${date}`;
  if (status === 'expired') return `Expired ${date}`;
  if (daysUntilExpiry === 0) return 'Expires today';
  return `Expires in ${formatCount(daysUntilExpiry, 'day')}, ${date}`;
}

interface CredentialListProps {
  credentials: Credential[];
  /** Omit it for a read-only list. */
  onPress?(credential: Credential): void;
}

export function CredentialList({ credentials, onPress }: CredentialListProps): ReactElement {
  return (
    <RowGroup>
      {credentials.length === 0 && (
        <ListRow
          icon="ribbon-outline"
          tone="neutral"
          title="No credentials recorded"
          subtitle="Worker screening, first aid and licences appear here."
        />
      )}
      {credentials.map((credential) => (
        <ListRow
          key={credential.type}
          {...STATUS_ICONS[credential.status]}
          title={CREDENTIAL_LABELS[credential.type]}
          subtitle={`${formatExpiry(credential)}\nNo. ${credential.number}`}
          onPress={onPress && (() => onPress(credential))}
        />
      ))}
    </RowGroup>
  );
}
