import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { Notice } from '@/components/ui';

/** A browser has no settings page that an app can open. */
const SETTINGS_ACTION =
  Platform.OS === 'web' ? undefined : { label: 'Open settings', onPress: (): void => void openSettings() };

/** Explains a denied permission, with the way to the phone's settings. */
export function PermissionNotice({ message }: { message: string }): ReactElement {
  return <Notice tone="warning" message={message} action={SETTINGS_ACTION} />;
}
