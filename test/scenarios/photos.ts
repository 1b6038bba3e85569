import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import type { CommandClient } from '@/test/support/commandClient';

export function createJpeg(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: 'steelblue' } })
    .jpeg()
    .toBuffer();
}

export async function uploadPhoto(member: CommandClient, bytes?: Buffer) {
  const photoId = `${member.id}_${randomUUID()}`;
  await member.runCommand('uploadPhoto', {
    photoId,
    base64: (bytes ?? (await createJpeg())).toString('base64'),
  });
  return photoId;
}
