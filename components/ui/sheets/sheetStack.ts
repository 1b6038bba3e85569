import type { ReactNode } from 'react';
import { create } from 'zustand';
import { motion } from '@/constants/theme';

export interface SheetContent {
  title: string;
  /** Called on a close request. The sheet stays open until its `isOpen` prop becomes false. */
  onClose: () => void;
  children?: ReactNode;
  /** Pinned below the body. */
  footer?: ReactNode;
  /** `scroll` (default) fits the content, with padding. `fixed` is full height and unpadded, for a list. */
  body?: 'scroll' | 'fixed';
}

export interface SheetEntry {
  /** Unique per opening, so that a reopened sheet mounts with fresh state. */
  key: number;
  sheetId: string;
  /** False during the closing animation. */
  isOpen: boolean;
  content: SheetContent;
}

/**
 * The mounted sheets, bottom first. This replaces BottomSheetModal's portal, which forwards props in a passive
 * effect: a controlled input then receives its value one render late, and its caret jumps to the end.
 */
export const useSheetStack = create<{ entries: SheetEntry[] }>(() => ({ entries: [] }));

let nextEntryKey = 0;

function findOpenEntry(sheetId: string): SheetEntry | undefined {
  return useSheetStack.getState().entries.find((entry) => entry.sheetId === sheetId && entry.isOpen);
}

function updateEntry(key: number, changes: Partial<SheetEntry>): void {
  useSheetStack.setState(({ entries }) => ({
    entries: entries.map((entry) => (entry.key === key ? { ...entry, ...changes } : entry)),
  }));
}

/** Opens the sheet, or replaces its content if it is already open. */
export function presentSheet(sheetId: string, content: SheetContent): void {
  const openEntry = findOpenEntry(sheetId);
  if (openEntry) {
    updateEntry(openEntry.key, { content });
    return;
  }
  const newEntry = { key: nextEntryKey++, sheetId, isOpen: true, content };
  useSheetStack.setState(({ entries }) => ({ entries: [...entries, newEntry] }));
}

/** Keeps the last content mounted for the duration of the closing animation, then removes the entry. */
export function dismissSheet(sheetId: string): void {
  const openEntry = findOpenEntry(sheetId);
  if (!openEntry) return;
  updateEntry(openEntry.key, { isOpen: false });
  setTimeout(() => {
    useSheetStack.setState(({ entries }) => ({
      entries: entries.filter(({ key }) => key !== openEntry.key),
    }));
  }, motion.sheetDurationMs);
}
