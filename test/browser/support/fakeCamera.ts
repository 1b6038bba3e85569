import { writeFile } from 'node:fs/promises';

import sharp from 'sharp';

const FRAME_WIDTH = 640;
const FRAME_HEIGHT = 480;
const PIXEL_COUNT = FRAME_WIDTH * FRAME_HEIGHT;
const QUIET_ZONE = 40;
const NEUTRAL_CHROMA = 128;
const WHITE_LUMA = 255;

/** Chromium's fake camera. It loops a one-frame Y4M file, which it opens when a page starts the camera. */
export class FakeCamera {
  constructor(private readonly videoPath: string) {}

  get chromiumArgs(): string[] {
    return ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${this.videoPath}`];
  }

  /** Shows `image`, such as a screenshot of a QR code, in greyscale. Call it before the scanner opens. */
  async showImage(image: Buffer): Promise<void> {
    const luma = await sharp(image)
      .flatten({ background: 'white' })
      .resize(FRAME_WIDTH, FRAME_HEIGHT - 2 * QUIET_ZONE, { fit: 'contain', background: 'white' })
      .extend({ top: QUIET_ZONE, bottom: QUIET_ZONE, background: 'white' })
      .greyscale()
      .raw()
      .toBuffer();
    await this.writeFrame(luma);
  }

  async clearImage(): Promise<void> {
    await this.writeFrame(Buffer.alloc(PIXEL_COUNT, WHITE_LUMA));
  }

  private async writeFrame(luma: Buffer): Promise<void> {
    const header = `YUV4MPEG2 W${FRAME_WIDTH} H${FRAME_HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
    const chroma = Buffer.alloc(PIXEL_COUNT / 2, NEUTRAL_CHROMA);
    await writeFile(this.videoPath, Buffer.concat([Buffer.from(header), luma, chroma]));
  }
}
