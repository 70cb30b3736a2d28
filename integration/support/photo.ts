import sharp from 'sharp';

export async function createJpegBlob(): Promise<Blob> {
  const image = sharp({ create: { width: 8, height: 8, channels: 3, background: 'green' } });
  return new Blob([new Uint8Array(await image.jpeg().toBuffer())], { type: 'image/jpeg' });
}
