import { randomUUID } from 'node:crypto';

import type { ThreadAddress } from '@/shared/chat/thread';
import { uploadPhoto } from '@/test/scenarios/photos';
import type { CommandClient } from '@/test/support/commandClient';

/** Returns the id of the message. */
export async function sendText(sender: CommandClient, thread: ThreadAddress, text = 'Hello') {
  const messageId = randomUUID();
  await sender.runCommand('sendTextMessage', { thread, messageId, text });
  return messageId;
}

/** Returns the id of the photo. */
export async function sendPhoto(sender: CommandClient, thread: ThreadAddress, bytes?: Buffer) {
  const photoId = await uploadPhoto(sender, bytes);
  await sender.runCommand('sendPhotoMessage', { thread, messageId: randomUUID(), photoId });
  return photoId;
}
