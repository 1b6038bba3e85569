import type { Locator } from '@playwright/test';

import { createJpeg } from '@/test/scenarios/photos';

/** Clicks `trigger` and answers the file chooser that it opens with `jpeg`, or with a generated photo. */
export async function choosePhoto(trigger: Locator, jpeg?: Buffer): Promise<void> {
  const buffer = jpeg ?? (await createJpeg(1200, 900));
  const [fileChooser] = await Promise.all([trigger.page().waitForEvent('filechooser'), trigger.click()]);
  await fileChooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}
