import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import bwip, { type RenderOptions } from 'bwip-js/node';
import sharp from 'sharp';
import { test as base } from './fixtures';

const FRAME = { width: 720, height: 1280, channels: 3, background: '#566058' } as const;
const LABEL_SIZE = { width: 340, height: 220 };
/** Puts the label inside Scan's aiming frame. */
const LABEL_POSITION = { left: 190, top: 422 };

/** Sets what the webcam films from its next start: a label with `symbol`, or nothing. */
type ShowToWebcam = (symbol: Pick<RenderOptions, 'bcid' | 'text'> | null) => Promise<void>;

async function drawLabel(symbol: RenderOptions): Promise<Buffer> {
  const style = { scale: 4, padding: 12, backgroundcolor: 'FFFFFF' };
  return sharp(await bwip.toBuffer({ ...style, ...symbol }))
    .resize({ ...LABEL_SIZE, fit: 'contain', background: 'white' })
    .toBuffer();
}

/** Runs Chromium with a webcam that plays an MJPEG file of a single frame. */
export const test = base.extend<{ showToWebcam: ShowToWebcam }, { webcamFile: string }>({
  webcamFile: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, use) => {
      const directory = await mkdtemp(path.join(tmpdir(), 'shelfround-webcam-'));
      const file = path.join(directory, 'frame.mjpeg');
      await sharp({ create: FRAME }).jpeg().toFile(file);
      await use(file);
      await rm(directory, { recursive: true });
    },
    { scope: 'worker' },
  ],

  async launchOptions({ launchOptions, webcamFile }, use) {
    const args = [
      '--use-fake-ui-for-media-stream',
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${webcamFile}`,
    ];
    await use({ ...launchOptions, args });
  },

  async showToWebcam({ webcamFile }, use) {
    await use(async (symbol) => {
      const layers = symbol ? [{ input: await drawLabel(symbol), ...LABEL_POSITION }] : [];
      const frame = sharp({ create: FRAME }).composite(layers).jpeg({ quality: 95 });
      await writeFile(webcamFile, await frame.toBuffer());
    });
  },
});
