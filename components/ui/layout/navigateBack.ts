import { router } from 'expo-router';

/** Pops the stack, or opens "/" when there is no history (after a deep link or a reload). */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
