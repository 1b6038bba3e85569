import type { ReactElement, ReactNode } from 'react';
import { FocusLayer } from '@/components/ui/sheets/FocusLayer';
import { SheetContext } from '@/components/ui/sheets/SheetContext';
import { SheetPanel } from '@/components/ui/sheets/SheetPanel';
import { useSheetStack } from '@/components/ui/sheets/sheetStack';
import { useCloseRequest } from '@/components/ui/sheets/useCloseRequest';

/** Renders the sheet stack over `children`. Only the top layer is interactive. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const entries = useSheetStack((stack) => stack.entries);
  const topEntry = entries.filter((entry) => entry.isOpen).pop();
  useCloseRequest(topEntry?.content.onClose);

  return (
    <>
      <FocusLayer isActive={topEntry === undefined} className="flex-1">
        {children}
      </FocusLayer>
      {entries.map((entry) => (
        <FocusLayer
          key={entry.key}
          isActive={entry === topEntry}
          role="dialog"
          aria-label={entry.content.title}
          aria-modal={entry === topEntry}
          // A browser scrolls BottomSheet's `overflow: hidden` container to reveal a focused element; `clip` prevents it.
          className="absolute inset-0 web:[&>*]:!overflow-clip"
          style={{ pointerEvents: entry.isOpen ? 'auto' : 'none' }}
        >
          <SheetContext value={entry.content}>
            <SheetPanel content={entry.content} isOpen={entry.isOpen} />
          </SheetContext>
        </FocusLayer>
      ))}
    </>
  );
}
