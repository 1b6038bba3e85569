import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import {
  dismissSheet,
  presentSheet,
  useSheetStack,
  type SheetContent,
} from '@/components/ui/sheets/sheetStack';

function createContent(title: string): SheetContent {
  return { title, onClose: vi.fn() };
}

function getMountedTitles(): string[] {
  return useSheetStack.getState().entries.map((entry) => entry.content.title);
}

describe('sheet stack', () => {
  beforeEach(() => {
    vi.useFakeTimers();
    useSheetStack.setState({ entries: [] });
    presentSheet('terms', createContent('Terms'));
  });

  afterEach(() => {
    vi.useRealTimers();
  });

  it('keeps the stacking order when a lower sheet updates', () => {
    presentSheet('day', createContent('Day'));
    presentSheet('terms', createContent('Updated terms'));
    expect(getMountedTitles()).toEqual(['Updated terms', 'Day']);
  });

  it('keeps the last content during the closing animation', () => {
    dismissSheet('terms');
    expect(useSheetStack.getState().entries).toMatchObject([{ isOpen: false, content: { title: 'Terms' } }]);
  });

  it('removes a sheet after the closing animation', () => {
    dismissSheet('terms');
    vi.runAllTimers();
    expect(getMountedTitles()).toEqual([]);
  });

  it('keeps a sheet that is reopened during its closing animation', () => {
    dismissSheet('terms');
    presentSheet('terms', createContent('Reopened terms'));
    vi.runAllTimers();
    expect(getMountedTitles()).toEqual(['Reopened terms']);
  });
});
