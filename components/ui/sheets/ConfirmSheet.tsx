import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/components/ui/controls/Button';
import { Notice } from '@/components/ui/feedback/Notice';
import { Text } from '@/components/ui/primitives/Text';
import { Sheet } from '@/components/ui/sheets/Sheet';

interface ConfirmSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  message: string;
  confirmLabel: string;
  /** Does not close the sheet, so that a failure can be displayed through `error`. */
  onConfirm: () => void;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  error?: string | null;
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  onConfirm,
  cancelLabel = 'Not now',
  isDestructive = false,
  isLoading = false,
  error,
  children,
  ...sheet
}: ConfirmSheetProps): ReactElement {
  const footer = (
    <>
      {error ? <Notice tone="danger" message={error} /> : null}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="quiet" isDisabled={isLoading} onPress={sheet.onClose} />
    </>
  );
  return (
    <Sheet {...sheet} footer={footer}>
      <Text tone="secondary">{message}</Text>
      {children}
    </Sheet>
  );
}
