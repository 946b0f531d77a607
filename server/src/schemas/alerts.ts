import { z } from 'zod';
import { ALERT_KINDS, ALERT_LINK_TYPES } from '../domain/enums.ts';
import { clientTempIdSchema, idSchema, timestampSchema } from './fields.ts';
import { pageOf, pageQuerySchema } from './pagination.ts';

export const alertSchema = z
  .object({
    id: z.string(),
    userId: z.string(),
    kind: z.enum(ALERT_KINDS),
    title: z.string(),
    body: z.string(),
    linkType: z.enum(ALERT_LINK_TYPES),
    linkId: z.string().nullable(),
    readAt: timestampSchema.nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Alert' });
export type Alert = z.infer<typeof alertSchema>;

export const listAlertsQuerySchema = pageQuerySchema.extend({
  unread: z.stringbool().optional().describe('`true` leaves out alerts that have been read'),
});
export type ListAlertsQuery = z.infer<typeof listAlertsQuerySchema>;

export const alertPageSchema = pageOf(alertSchema)
  .extend({ unreadCount: z.number() })
  .meta({ id: 'AlertPage' });
export type AlertPage = z.infer<typeof alertPageSchema>;

export const unreadAlertCountSchema = z
  .object({ count: z.number() })
  .meta({ id: 'UnreadAlertCount' });
export type UnreadAlertCount = z.infer<typeof unreadAlertCountSchema>;

export const broadcastBodySchema = z
  .object({
    title: z.string().trim(),
    body: z.string().trim(),
    userIds: z
      .array(idSchema)
      .optional()
      .describe('Omit it to alert every active user except the sender'),
    clientTempId: clientTempIdSchema.optional(),
  })
  .meta({ id: 'BroadcastInput' });
export type BroadcastBody = z.infer<typeof broadcastBodySchema>;

export const broadcastSchema = z
  .object({ id: z.string(), recipientCount: z.number() })
  .meta({ id: 'Broadcast' });
export type Broadcast = z.infer<typeof broadcastSchema>;
