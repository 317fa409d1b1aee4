import { SMART_LIMITS } from '@/core/api/smart';
import { Image } from 'paddleocr';
import sharp, { type Sharp } from 'sharp';

import { InputError } from '../common/InputError';

/** An A4 page at 300 dpi. More pixels add time and memory, but no accuracy. */
const MAX_DECODED_PIXEL_COUNT = 9_000_000;

// Each image is processed once, and the pool runs one process for each core.
sharp.cache(false);
sharp.concurrency(1);

function createPipeline({ data, width, height }: Image): Sharp {
  return sharp(data, { raw: { width, height, channels: 1 } });
}

async function runPipeline(pipeline: Sharp): Promise<Image> {
  const { data, info } = await pipeline.removeAlpha().greyscale().raw().toBuffer({ resolveWithObject: true });
  return new Image(info.width, info.height, 1, data);
}

function scaleLength(length: number, scale: number): number {
  return Math.max(1, Math.round(length * scale));
}

/** Decodes `file` to one channel and applies its EXIF orientation. The size limit is checked on the header alone. */
export async function decodeImage(file: Uint8Array): Promise<Image> {
  const source = sharp(file, { autoOrient: true, limitInputPixels: false, failOn: 'error' });
  const metadata = await source.metadata().catch(() => {
    throw new InputError('corrupt_file', 'the image header cannot be decoded');
  });
  const { width, height } = metadata.autoOrient;
  if (width * height > SMART_LIMITS.maxPixelCount) {
    throw new InputError('image_too_large', `image of ${width}x${height} exceeds ${SMART_LIMITS.maxPixelCount} pixels`);
  }

  const scale = Math.min(1, Math.sqrt(MAX_DECODED_PIXEL_COUNT / (width * height)));
  const pipeline = source
    .flatten({ background: 'white' })
    .resize(scaleLength(width, scale), scaleLength(height, scale), { fit: 'fill' });
  return runPipeline(pipeline).catch(() => {
    throw new InputError('corrupt_file', `the pixel data of the ${metadata.format} file cannot be decoded`);
  });
}

export function scaleImage(image: Image, scale: number): Promise<Image> {
  const [width, height] = [scaleLength(image.width, scale), scaleLength(image.height, scale)];
  return runPipeline(createPipeline(image).resize(width, height, { fit: 'fill' }));
}

/** Rotates `image` clockwise about its center, and enlarges the canvas to fit. */
export function rotateImage(image: Image, degrees: number): Promise<Image> {
  return runPipeline(createPipeline(image).rotate(degrees, { background: 'white' }));
}

/** Resizes `image` and repeats its channel three times, which is the detector's input format. */
export async function resizeToRgb(image: Image, width: number, height: number): Promise<Image> {
  const data = await createPipeline(image)
    .resize(width, height, { fit: 'fill' })
    .toColourspace('srgb')
    .raw()
    .toBuffer();
  return new Image(width, height, 3, data);
}
