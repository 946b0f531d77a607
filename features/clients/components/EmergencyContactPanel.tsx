import type { ReactElement } from 'react';
import { CallButton } from '@/components/records/CallButton';
import { ListRow, RowGroup } from '@/components/ui';
import { findPhoneNumbers } from '../find-phone-numbers';

export function EmergencyContactPanel({ text }: { text: string }): ReactElement {
  const phoneNumbers = findPhoneNumbers(text);
  const onlyNumber = phoneNumbers.length === 1 ? phoneNumbers[0] : undefined;
  return (
    <RowGroup>
      <ListRow
        icon="people-outline"
        tone="info"
        title="Emergency contact"
        subtitle={text || 'None recorded'}
        trailing={onlyNumber && <CallButton phoneNumber={onlyNumber} />}
      />
      {!onlyNumber &&
        phoneNumbers.map((phoneNumber) => (
          <ListRow
            key={phoneNumber}
            title={phoneNumber}
            trailing={<CallButton phoneNumber={phoneNumber} />}
          />
        ))}
    </RowGroup>
  );
}
