import { z } from 'zod';
import { clientSchema } from './clients.ts';
import { shiftDetailSchema } from './shift-detail.ts';

export const offlineSnapshotSchema = z
  .object({ shifts: z.array(shiftDetailSchema), clients: z.array(clientSchema) })
  .meta({ id: 'OfflineSnapshot' });
export type OfflineSnapshot = z.infer<typeof offlineSnapshotSchema>;
