import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand/vanilla';

import { type Draft, draftSchema } from '@/services/drafts/draft';
import { pendingPhotos } from '@/services/photos/pendingPhotos';
import { sessionStore } from '@/services/session';
import { parseStoredJson } from '@/services/storage/parseStoredJson';
import { readStoredText } from '@/services/storage/readStoredText';

/** The loaded drafts, newest first. */
export const draftStore = createStore<{ drafts: Draft[] }>(() => ({ drafts: [] }));

const storedPhotoIds = new Set<string>();

function getDraftKey(memberId: string, draftId: string): string {
  return `draft:${memberId}:${draftId}`;
}

/** Each photo has its own key, which keeps every value under Android's 2 MB row limit. */
function getPhotoKey(photoId: string): string {
  return `draftPhoto:${photoId}`;
}

async function restorePhoto(photoId: string): Promise<void> {
  const base64 = await readStoredText(getPhotoKey(photoId));
  if (!base64) return;
  storedPhotoIds.add(photoId);
  pendingPhotos.set(photoId, { base64, isUploaded: false });
}

async function storePhoto(photoId: string): Promise<void> {
  const photo = pendingPhotos.get(photoId);
  if (!photo || storedPhotoIds.has(photoId)) return;
  await AsyncStorage.setItem(getPhotoKey(photoId), photo.base64);
  storedPhotoIds.add(photoId);
}

async function removePhoto(photoId: string): Promise<void> {
  storedPhotoIds.delete(photoId);
  await AsyncStorage.removeItem(getPhotoKey(photoId));
}

export function findDraft(draftId: string): Draft | undefined {
  return draftStore.getState().drafts.find(({ id }) => id === draftId);
}

/** Replaces the loaded drafts with the stored drafts of `memberId`, unless that member signs out meanwhile. */
export async function restoreDrafts(memberId: string): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(getDraftKey(memberId, '')));
  const texts = await Promise.all(keys.map(readStoredText));
  const drafts = texts.flatMap((text) => parseStoredJson(text, draftSchema) ?? []);
  await Promise.all(drafts.flatMap((draft) => draft.photoIds).map(restorePhoto));
  if (sessionStore.getState().memberId !== memberId) return;
  draftStore.setState({ drafts: drafts.sort((left, right) => right.updatedAt - left.updatedAt) });
}

/** Rejects when the device's storage is full. The draft then lasts until the app closes. */
export async function storeDraft(draft: Draft): Promise<void> {
  const removedPhotoIds =
    findDraft(draft.id)?.photoIds.filter((photoId) => !draft.photoIds.includes(photoId)) ?? [];
  draftStore.setState(({ drafts }) => ({ drafts: [draft, ...drafts.filter(({ id }) => id !== draft.id)] }));
  await Promise.all([
    AsyncStorage.setItem(getDraftKey(draft.memberId, draft.id), JSON.stringify(draft)),
    ...removedPhotoIds.map(removePhoto),
    ...draft.photoIds.map(storePhoto),
  ]);
}

export async function discardDraft({ id, memberId, photoIds }: Draft): Promise<void> {
  draftStore.setState(({ drafts }) => ({ drafts: drafts.filter((draft) => draft.id !== id) }));
  await Promise.all([AsyncStorage.removeItem(getDraftKey(memberId, id)), ...photoIds.map(removePhoto)]);
}

/** Discards the loaded drafts, after their member's account has been deleted. */
export async function discardAllDrafts(): Promise<void> {
  await Promise.all(draftStore.getState().drafts.map(discardDraft));
}
