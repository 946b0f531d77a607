import { MAX_PHOTO_BYTES } from '../domain/limits.ts';
import { defineCreateRoute, defineFileRoute } from '../http/route.ts';
import { idParamsSchema } from '../schemas/fields.ts';
import { photoSchema, uploadPhotoBodySchema } from '../schemas/photos.ts';
import { getPhoto, uploadPhoto } from '../services/photos.ts';

export const photoRoutes = [
  defineCreateRoute({
    operationId: 'uploadPhoto',
    summary: "Add a photo to the caller's note or incident, or set a client's photo",
    method: 'post',
    path: '/photos',
    access: 'user',
    body: uploadPhotoBodySchema,
    maxFileBytes: MAX_PHOTO_BYTES,
    response: photoSchema,
    handle: ({ context, body, getFile }) => uploadPhoto(context, body, getFile()),
  }),
  defineFileRoute({
    operationId: 'getPhoto',
    summary: 'Download a photo of a record that the caller may see',
    method: 'get',
    path: '/photos/:id',
    access: 'user',
    params: idParamsSchema,
    contentType: 'image/jpeg',
    handle: ({ context, params }) => getPhoto(context, params.id),
  }),
];
