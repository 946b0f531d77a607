import express, { type Request, type RequestHandler, type Response } from 'express';
import multer, { MulterError } from 'multer';
import { MAX_JSON_BODY_BYTES } from '../domain/limits.ts';
import { ApiError, SizeLimitError, ValidationError } from '../errors.ts';
import type { UploadedFile } from '../files.ts';
import type { Route } from './route.ts';

type BodyReader = (request: Request, response: Response) => Promise<void>;

function isOverSizeLimit(error: unknown): boolean {
  if (error instanceof MulterError) return error.code === 'LIMIT_FILE_SIZE';
  return error instanceof Error && 'status' in error && error.status === 413;
}

function wrapBodyParser(parseBody: RequestHandler, sizeLimitMessage: string): BodyReader {
  return (request, response) =>
    new Promise((resolve, reject) => {
      parseBody(request, response, (error?: unknown) => {
        if (!error) resolve();
        else if (isOverSizeLimit(error)) reject(new SizeLimitError(sizeLimitMessage));
        else reject(new ApiError(400, 'malformed_body', 'The request could not be read.'));
      });
    });
}

/** Returns undefined for a route that takes no body. */
export function createBodyReader({ body, maxFileBytes }: Route): BodyReader | undefined {
  if (maxFileBytes) {
    const limits = { fileSize: maxFileBytes, files: 1, fields: 10, fieldSize: 1024 };
    return wrapBodyParser(
      multer({ limits }).single('file'),
      `That file is too large. The limit is ${maxFileBytes / 1024 / 1024} MB.`,
    );
  }
  return (
    body &&
    wrapBodyParser(
      express.json({ limit: MAX_JSON_BODY_BYTES }),
      `That is too much to send at once. The limit is ${MAX_JSON_BODY_BYTES / 1024} KB.`,
    )
  );
}

export function getUploadedFile({ file }: Request): UploadedFile {
  if (!file) throw new ValidationError({ file: 'Choose a file.' });
  return { name: file.originalname, content: file.buffer };
}
