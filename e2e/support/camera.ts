import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { type Browser, chromium } from '@playwright/test';
import QRCode from 'qrcode';
import sharp from 'sharp';
import { launchOptions } from './chromium';
import { test as base } from './fixtures';

const [WIDTH, HEIGHT] = [640, 480];
const HEADER = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`);
const NO_COLOUR = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);
const EMPTY_VIEW = Buffer.alloc(WIDTH * HEIGHT, 60);

export interface Camera {
  /** Pass it to `open(person, path, { browser })`. */
  browser: Browser;
  /** Holds a picture, such as a screenshot, before the lens until the next call. */
  show(picture: Buffer): Promise<void>;
  /** Holds a QR code of this text before the lens. */
  showCode(text: string): Promise<void>;
  showNothing(): Promise<void>;
}

function inGrey(picture: Buffer): Promise<Buffer> {
  return sharp(picture)
    .flatten({ background: 'white' })
    .resize(WIDTH, HEIGHT, { fit: 'contain', background: 'white' })
    .toColourspace('b-w')
    .raw()
    .toBuffer();
}

/** `test` with a `camera`: a Chromium whose webcam plays a one-frame film, which it reads anew for every frame. */
export const test = base.extend<{ camera: Camera }>({
  camera: async ({}, use) => {
    const folder = await mkdtemp(join(tmpdir(), 'event-companion-camera-'));
    const film = join(folder, 'view.y4m');
    // Written over in place, since Chromium keeps the file open and fails on a short one.
    const write = (view: Buffer, flag = 'r+') => writeFile(film, Buffer.concat([HEADER, view, NO_COLOUR]), { flag });
    await write(EMPTY_VIEW, 'w');
    const browser = await chromium.launch(
      launchOptions([
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
        `--use-file-for-fake-video-capture=${film}`,
      ]),
    );
    const show = async (picture: Buffer) => write(await inGrey(picture));
    await use({
      browser,
      show,
      showCode: async (text) => show(await QRCode.toBuffer(text, { scale: 8, margin: 10 })),
      showNothing: () => write(EMPTY_VIEW),
    });
    await browser.close();
    await rm(folder, { recursive: true, force: true });
  },
});
