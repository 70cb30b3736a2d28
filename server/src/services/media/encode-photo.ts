import { LIMITS } from '@shelfround/domain';
import sharp from 'sharp';
import { ProblemError } from '../../problem-error';

const IMAGE_SIZE_PIXELS = 1024;
const THUMBNAIL_SIZE_PIXELS = 192;
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];

export const PHOTO_CONTENT_TYPE = 'image/jpeg';

// No photo is decoded twice, and a cached decoder keeps its memory.
sharp.cache(false);

export interface EncodedPhoto {
  image: Buffer;
  thumbnail: Buffer;
}

/** Returns an upright JPEG without metadata whose longer side is at most `sizePixels`. */
function resizeImage(bytes: Buffer, sizePixels: number): Promise<Buffer> {
  return sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: LIMITS.photoPixels })
    .resize(sizePixels, sizePixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: '#FFFFFF' })
    .jpeg({ quality: 82 })
    .toBuffer();
}

/** Checks the format and the dimensions in the header before it decodes any pixels. */
export async function encodePhoto(bytes: Buffer): Promise<EncodedPhoto> {
  const invalidError = new ProblemError('photo_invalid', 'file is not a valid JPEG, PNG or WebP');
  try {
    const { format, width, height } = await sharp(bytes, { limitInputPixels: false }).metadata();
    if (!ACCEPTED_FORMATS.includes(format)) throw invalidError;
    if (width * height > LIMITS.photoPixels) {
      throw new ProblemError('photo_too_large', `file exceeds ${LIMITS.photoPixels} pixels`);
    }
    const image = await resizeImage(bytes, IMAGE_SIZE_PIXELS);
    return { image, thumbnail: await resizeImage(image, THUMBNAIL_SIZE_PIXELS) };
  } catch (error) {
    throw error instanceof ProblemError ? error : invalidError;
  }
}
