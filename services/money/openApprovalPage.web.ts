/** Leaves the app for PayPal in the same tab. A new window opened after a request would be blocked as a pop-up. */
export function openApprovalPage({ approvalUrl }: { approvalUrl: string }): Promise<void> {
  window.location.assign(approvalUrl);
  return Promise.resolve();
}
