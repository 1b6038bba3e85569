import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Calls `onClose` on Android's back button or gesture while `isEnabled`. */
export function useCloseRequest(isEnabled: boolean, onClose: () => void): void {
  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, onClose]);
}
