import { z } from 'zod';
import { PHOTO_PARENT_TYPES } from '../domain/enums.ts';
import { clientTempIdSchema, idSchema, timestampSchema } from './fields.ts';

export const photoSchema = z
  .object({
    id: z.string(),
    url: z.string().meta({ description: 'Relative to the API address; needs the bearer token.' }),
    parentType: z.enum(PHOTO_PARENT_TYPES),
    parentId: z.string(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Photo' });
export type Photo = z.infer<typeof photoSchema>;

export const uploadPhotoBodySchema = z.object({
  clientTempId: clientTempIdSchema.optional(),
  parentType: z.enum(PHOTO_PARENT_TYPES),
  parentId: idSchema,
});
export type UploadPhotoBody = z.infer<typeof uploadPhotoBodySchema>;
