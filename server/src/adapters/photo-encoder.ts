import sharp, { type Metadata } from 'sharp';
import {
  MAX_INTERLACED_PHOTO_PIXELS,
  MAX_PHOTO_EDGE_PX,
  MAX_PHOTO_PIXELS,
} from '../domain/limits.ts';
import { SizeLimitError, ValidationError } from '../errors.ts';

const MAX_STORED_EDGE_PX = 2048;
const JPEG_QUALITY = 85;

// Each upload is decoded once, so the cache would only retain memory.
sharp.cache(false);
sharp.concurrency(1);
// Uploaded bytes never reach the parser of another format, such as SVG or TIFF.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});

let encodingQueue: Promise<unknown> = Promise.resolve();

/** Runs one `encode` at a time: an interlaced image is held in memory whole while it is decoded. */
function enqueueEncoding(encode: () => Promise<Buffer>): Promise<Buffer> {
  const result = encodingQueue.then(encode);
  encodingQueue = Promise.allSettled([result]);
  return result;
}

function rejectUnreadablePhoto(): never {
  throw new ValidationError({ file: "That photo couldn't be read. Use a JPEG, PNG or WebP." });
}

function rejectLargePhoto(limit: string): never {
  throw new SizeLimitError(`That photo is too large. The limit is ${limit}.`);
}

/** Bounds the decoder's memory, which holds a band of full-width rows, or all of an interlaced image. */
function assertWithinSizeLimits({ width, height, isProgressive, depth }: Metadata): void {
  if (width * height > MAX_PHOTO_PIXELS)
    rejectLargePhoto(`${MAX_PHOTO_PIXELS / 1_000_000} megapixels`);
  if (Math.max(width, height) > MAX_PHOTO_EDGE_PX) {
    rejectLargePhoto(`${MAX_PHOTO_EDGE_PX.toLocaleString('en-AU')} pixels on each side`);
  }
  if ((isProgressive || depth === 'ushort') && width * height > MAX_INTERLACED_PHOTO_PIXELS) {
    rejectLargePhoto(
      `${MAX_INTERLACED_PHOTO_PIXELS / 1_000_000} megapixels for an interlaced, progressive or 16-bit image. Save it as a standard JPEG`,
    );
  }
}

/** Decodes an upload and returns an upright JPEG without metadata, such as the GPS position. */
export async function encodePhoto(content: Buffer): Promise<Buffer> {
  if (content.length === 0) rejectUnreadablePhoto();
  // metadata() reads only the header.
  assertWithinSizeLimits(
    await sharp(content, { limitInputPixels: false }).metadata().catch(rejectUnreadablePhoto),
  );
  // The default, failOn: 'warning', refuses intact photos from some phone cameras.
  return enqueueEncoding(() =>
    sharp(content, { autoOrient: true, failOn: 'error' })
      .resize(MAX_STORED_EDGE_PX, MAX_STORED_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer()
      .catch(rejectUnreadablePhoto),
  );
}
