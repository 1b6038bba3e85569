import type { Locator } from '@playwright/test';
import sharp from 'sharp';

import { createJpeg } from '@/test/scenarios/photos';

export function generateJpeg({ width = 1200, height = 900, color = 'steelblue' } = {}): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: color } })
    .jpeg()
    .toBuffer();
}

/** Clicks `trigger` and answers the file chooser that it opens with `jpeg`, or with a generated photo. */
export async function choosePhoto(trigger: Locator, jpeg?: Buffer): Promise<void> {
  const buffer = jpeg ?? (await createJpeg(1200, 900));
  const [fileChooser] = await Promise.all([trigger.page().waitForEvent('filechooser'), trigger.click()]);
  await fileChooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}
