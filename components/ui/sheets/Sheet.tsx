import { useId, useLayoutEffect } from 'react';
import { dismissSheet, presentSheet, type SheetContent } from '@/components/ui/sheets/sheetStack';

interface SheetProps extends SheetContent {
  isOpen: boolean;
}

/**
 * A modal bottom sheet. SheetHost renders `children` and `footer`, so they read the contexts above UiProvider,
 * not those of the declaring screen. They are mounted only while the sheet is visible.
 */
export function Sheet({ isOpen, ...content }: SheetProps): null {
  const sheetId = useId();

  useLayoutEffect(() => {
    if (isOpen) presentSheet(sheetId, content);
    else dismissSheet(sheetId);
  });
  useLayoutEffect(() => () => dismissSheet(sheetId), [sheetId]);

  return null;
}
