import { openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';

import { showToast } from '@/components/ui';

/** Opens `url` over the app, so that a half-filled form is kept. */
export function openLegalPage(url: string): void {
  openBrowserAsync(url).catch(() => showToast(`We could not open ${url}`, 'danger'));
}

export function composeEmail(address: string): void {
  openURL(`mailto:${address}`).catch(() => showToast(`No mail app is set up. Write to ${address}`, 'info'));
}
