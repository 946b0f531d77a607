import type { OrganizationContext } from '../context.ts';
import { runInTransaction } from '../database/connection.ts';
import type { CredentialRow } from '../database/schema/credentials.ts';
import { CREDENTIAL_EXPIRING_DAYS, CREDENTIAL_LABELS } from '../domain/credentials.ts';
import { addDays, calculateDaysBetween } from '../domain/local-date.ts';
import { formatCount } from '../domain/text.ts';
import { formatDateWithYear } from '../domain/time-format.ts';
import { toLocalDate } from '../domain/time-zone.ts';
import { listCredentialsAwaitingAlert, upsertCredential } from '../repositories/credentials.ts';
import { alertCoordinators, alertUsers, formatAlertBody } from './alert-delivery.ts';

const FINAL_NOTICE_DAYS = 14;

function getAlertStage(daysUntilExpiry: number): CredentialRow['alertedStage'] {
  if (daysUntilExpiry <= 0) return 'expired';
  return daysUntilExpiry <= FINAL_NOTICE_DAYS ? 'final_notice' : 'first_notice';
}

function formatExpiry(daysUntilExpiry: number): string {
  if (daysUntilExpiry < 0) return 'has expired';
  if (daysUntilExpiry === 0) return 'expires today';
  return `expires in ${formatCount(daysUntilExpiry, 'day')}`;
}

function sendExpiryAlerts(
  context: OrganizationContext,
  { workerId, workerName, type, expiryDate }: CredentialRow & { workerName: string },
  daysUntilExpiry: number,
): void {
  const subject = `${CREDENTIAL_LABELS[type]} ${formatExpiry(daysUntilExpiry)}`;
  const expiry = `Expiry date ${formatDateWithYear(expiryDate)}`;
  const content = { kind: 'credential_expiring', link: { type: 'user', id: workerId } } as const;
  alertUsers(context, [workerId], {
    ...content,
    title: subject,
    body: formatAlertBody(expiry, 'Renew it and tell your coordinator'),
  });
  alertCoordinators(context, {
    ...content,
    title: `${workerName}: ${subject}`,
    body: formatAlertBody(expiry),
  });
}

/** Sends each stage's alert once. After downtime it sends only the stage that applies now. */
export function alertExpiringCredentials(context: OrganizationContext): void {
  const { database, clock, organization } = context;
  const today = toLocalDate(clock.now(), organization.timeZone);
  const throughDate = addDays(today, CREDENTIAL_EXPIRING_DAYS);
  runInTransaction(database, () => {
    for (const credential of listCredentialsAwaitingAlert(database, organization.id, throughDate)) {
      const daysUntilExpiry = calculateDaysBetween(today, credential.expiryDate);
      const alertedStage = getAlertStage(daysUntilExpiry);
      if (alertedStage === credential.alertedStage) continue;

      sendExpiryAlerts(context, credential, daysUntilExpiry);
      upsertCredential(database, organization.id, { ...credential, alertedStage });
    }
  });
}
