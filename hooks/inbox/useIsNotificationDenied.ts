import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useIsAppActive } from '@/hooks/useIsAppActive';
import { notifierStore } from '@/services/inbox/notifierStore';

/** True when the device denies notifications. It checks again on each return from the phone's settings. */
export function useIsNotificationDenied(): boolean {
  const registration = useStore(notifierStore, (state) => state.registration);
  const isAppActive = useIsAppActive();
  const [isDenied, setIsDenied] = useState(false);

  useEffect(() => {
    if (isAppActive) void registration?.isPermitted().then((isPermitted) => setIsDenied(!isPermitted));
  }, [registration, isAppActive]);

  return isDenied;
}
