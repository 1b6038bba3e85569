import type { ReactElement, ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { SheetContext } from '@/components/ui/sheets/SheetContext';
import { SheetPanel } from '@/components/ui/sheets/SheetPanel';
import { useSheetStack } from '@/components/ui/sheets/sheetStack';

/** Props that hide an inactive layer from screen readers and, on web, from keyboard focus. */
function getLayerProps(isActive: boolean): { 'aria-hidden': boolean; inert?: boolean } {
  return { 'aria-hidden': !isActive, ...Platform.select({ web: { inert: !isActive } }) };
}

/** Renders the sheet stack over `children`. Only the top layer is interactive. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const entries = useSheetStack((stack) => stack.entries);
  const topEntry = entries.filter((entry) => entry.isOpen).pop();
  return (
    <>
      <View collapsable={false} className="flex-1" {...getLayerProps(topEntry === undefined)}>
        {children}
      </View>
      {entries.map((entry) => (
        <View
          key={entry.key}
          role="dialog"
          aria-label={entry.content.title}
          aria-modal={entry === topEntry}
          className="absolute inset-0"
          style={{ pointerEvents: entry.isOpen ? 'auto' : 'none' }}
          {...getLayerProps(entry === topEntry)}
        >
          <SheetContext value={entry.content}>
            <SheetPanel content={entry.content} isOpen={entry.isOpen} isTopmost={entry === topEntry} />
          </SheetContext>
        </View>
      ))}
    </>
  );
}
