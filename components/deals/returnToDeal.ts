import { router } from 'expo-router';

/** Goes back to the Deal screen, or opens it in place of this screen when it is not in the stack. */
export function returnToDeal(dealId: string): void {
  router.dismissTo(`/deals/${dealId}`);
}
