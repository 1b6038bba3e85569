import { useEffect } from 'react';

/** Calls `onClose`, if defined, on the Escape key. */
export function useCloseRequest(onClose: (() => void) | undefined): void {
  useEffect(() => {
    if (!onClose) return;
    function handleKeyDown(event: KeyboardEvent): void {
      if (event.key === 'Escape' && !event.isComposing) onClose?.();
    }
    // Capture phase: react-native-web's TextInput stops the propagation of key events.
    document.addEventListener('keydown', handleKeyDown, true);
    return () => document.removeEventListener('keydown', handleKeyDown, true);
  }, [onClose]);
}
