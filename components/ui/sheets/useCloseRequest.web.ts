import { useEffect } from 'react';

/** Calls `onClose` on the Escape key while `isEnabled`. */
export function useCloseRequest(isEnabled: boolean, onClose: () => void): void {
  useEffect(() => {
    if (!isEnabled) return;
    function handleKeyDown(event: KeyboardEvent): void {
      if (event.key === 'Escape' && !event.isComposing) onClose();
    }
    // Capture phase: react-native-web's TextInput stops the propagation of key events.
    document.addEventListener('keydown', handleKeyDown, true);
    return () => document.removeEventListener('keydown', handleKeyDown, true);
  }, [isEnabled, onClose]);
}
