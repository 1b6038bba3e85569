import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Calls `onClose`, if defined, on Android's back button or gesture. */
export function useCloseRequest(onClose: (() => void) | undefined): void {
  useEffect(() => {
    if (!onClose) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);
}
