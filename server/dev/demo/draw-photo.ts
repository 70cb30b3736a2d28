import sharp from 'sharp';
import { PACKAGE_SHAPES, type PackageShape } from './package-shapes';

const PHOTO_SIZE_PIXELS = 256;

const PACKAGE_COLORS = {
  blue: '#3B7FC9',
  navy: '#34508C',
  teal: '#2A9D98',
  green: '#4A9E55',
  lime: '#8DB83F',
  yellow: '#F2BF3A',
  orange: '#F08A3C',
  coral: '#F0795B',
  red: '#D2453C',
  pink: '#EC8E9B',
  purple: '#7B5BA8',
  gold: '#DE9E48',
  brown: '#96592F',
  silver: '#7F9BB0',
};

export type PackageColor = keyof typeof PACKAGE_COLORS;

/** Returns a JPEG of a package on a tint of its color, small enough to be its own thumbnail. */
export function drawPhoto(shape: PackageShape, colorName: PackageColor): Promise<Buffer> {
  const color = PACKAGE_COLORS[colorName];
  const svg = Buffer.from(`
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100"
      width="${PHOTO_SIZE_PIXELS}" height="${PHOTO_SIZE_PIXELS}">
      <rect width="100" height="100" fill="#F1F0EA"/>
      <rect width="100" height="100" fill="${color}" opacity=".22"/>
      <ellipse cx="50" cy="87" rx="30" ry="3" fill="#000" opacity=".1"/>
      ${PACKAGE_SHAPES[shape](color)}
    </svg>`);
  return sharp(svg).jpeg({ quality: 90, chromaSubsampling: '4:4:4' }).toBuffer();
}
