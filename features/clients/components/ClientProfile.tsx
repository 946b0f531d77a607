import type { Instant } from '@domain/instant';
import { formatDateWithYear } from '@domain/time-format';
import { toLocalDate } from '@domain/time-zone';
import type { ReactElement, ReactNode } from 'react';
import type { Client } from '@/api/generated';
import { ClientAvatar } from '@/components/records/ClientAvatar';
import { HandoverSection } from '@/components/records/HandoverSection';
import { MedicalAlertsPanel } from '@/components/records/MedicalAlertsPanel';
import { ProfileHeading } from '@/components/records/ProfileHeading';
import { Banner, DetailRow, RowGroup } from '@/components/ui';
import { useTimeZone } from '@/lib/hooks/use-app';
import { useToday } from '@/lib/hooks/use-now';
import { formatAddress, formatBirthAndAge } from '../format-client';
import { EmergencyContactPanel } from './EmergencyContactPanel';

const BLANK_TEXT = 'None recorded';

function AccessEndBanner({ accessEndsAt }: { accessEndsAt: Instant }): ReactElement {
  const endDate = formatDateWithYear(toLocalDate(accessEndsAt, useTimeZone()));
  return (
    <Banner
      tone="info"
      icon="time-outline"
      title="Your assignment has ended"
      message={`You can open this profile from a past shift until ${endDate}.`}
    />
  );
}

interface ClientProfileProps {
  client: Client;
  /** Drawn under the medical alerts. */
  actions?: ReactNode;
}

/** The part of a profile that both roles see. */
export function ClientProfile({ client, actions }: ClientProfileProps): ReactElement {
  const today = useToday();
  return (
    <>
      <ProfileHeading
        avatar={<ClientAvatar client={client} size="profile" />}
        name={client.preferredName}
        detail={`${formatBirthAndAge(client.dob, today)}\n${formatAddress(client)}`}
        isActive={client.active}
      />
      <MedicalAlertsPanel text={client.medicalAlerts} />
      {client.accessEndsAt && <AccessEndBanner accessEndsAt={client.accessEndsAt} />}
      {actions}
      <EmergencyContactPanel text={client.emergencyContact} />
      <RowGroup>
        {client.medicalAlerts === '' && (
          <DetailRow icon="medkit-outline" label="Medical alerts">
            {BLANK_TEXT}
          </DetailRow>
        )}
        <DetailRow icon="chatbubbles-outline" label="Communication">
          {client.communication || BLANK_TEXT}
        </DetailRow>
        <DetailRow icon="accessibility-outline" label="Support needs">
          {client.supportNeeds || BLANK_TEXT}
        </DetailRow>
        <DetailRow icon="flag-outline" label="Goals">
          {client.goals || BLANK_TEXT}
        </DetailRow>
      </RowGroup>
      <HandoverSection handovers={client.handovers} />
    </>
  );
}
