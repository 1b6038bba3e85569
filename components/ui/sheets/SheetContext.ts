import { createContext } from 'react';
import type { SheetContent } from '@/components/ui/sheets/sheetStack';

/** The enclosing sheet, or `null` on a screen. */
export const SheetContext = createContext<SheetContent | null>(null);
