import { openAuthSessionAsync } from 'expo-web-browser';

/** Opens PayPal in the system's browser sheet, which closes when it is redirected to `returnUrl`. */
export async function openApprovalPage({
  approvalUrl,
  returnUrl,
}: {
  approvalUrl: string;
  returnUrl: string;
}): Promise<void> {
  await openAuthSessionAsync(approvalUrl, returnUrl);
}
