import { describe, expect, test } from 'vitest';

import { setUpStandIn } from '@/test/paypal/fixtures';
import { createTestCapture, createTestOrder, createTestPayout, ORDER_REQUEST } from '@/test/paypal/scenarios';

/** Returns the URL that the form's response redirects to, without following it. */
async function submitForm(url: string, fields: Record<string, string>): Promise<string | null> {
  const response = await fetch(url, {
    method: 'POST',
    body: new URLSearchParams(fields),
    redirect: 'manual',
  });
  return response.headers.get('location');
}

describe('approval page', () => {
  test('escapes the description', async () => {
    const { approvalUrl } = await createTestOrder(await setUpStandIn(), { description: '<b>Tea</b>' });
    expect(await (await fetch(approvalUrl)).text()).toContain('&lt;b&gt;Tea&lt;/b&gt;');
  });

  test.each(['completed', 'pending', 'refused'])(
    'the decision "%s" sets the capture result',
    async (decision) => {
      const paypal = await setUpStandIn();
      const { approvalUrl, orderId } = await createTestOrder(paypal);
      await submitForm(approvalUrl, { decision });
      expect(await paypal.client.captureOrder(orderId)).toMatchObject({ status: decision });
    },
  );

  test.each([
    ['completed', `${ORDER_REQUEST.returnUrl}&token=`],
    ['cancel', `${ORDER_REQUEST.cancelUrl}?token=`],
  ])('the decision "%s" redirects to %s', async (decision, expectedPrefix) => {
    const { approvalUrl, orderId } = await createTestOrder(await setUpStandIn());
    expect(await submitForm(approvalUrl, { decision })).toContain(expectedPrefix + orderId);
  });
});

describe('overview page', () => {
  test('completes a pending capture', async () => {
    const paypal = await setUpStandIn();
    const { captureId } = await createTestCapture(paypal, 'pending');
    await submitForm(paypal.url, { recordId: captureId, label: 'Complete' });
    expect(await (await fetch(paypal.url)).text()).toContain('94.52 USD');
  });

  test('queues the outcome of the next payout', async () => {
    const paypal = await setUpStandIn();
    await submitForm(paypal.url, { label: 'Unclaimed payout' });
    await createTestPayout(paypal);
    expect(paypal.controls.getRecords().payouts).toMatchObject([{ status: 'UNCLAIMED' }]);
  });
});
