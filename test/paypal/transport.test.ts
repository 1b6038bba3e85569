import type { MiddlewareHandler } from 'hono';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { createPayPalClient } from '@/functions/src/services/paypal/client';
import { PayPalUnavailableError } from '@/functions/src/services/paypal/errors';
import { HOUR_MS } from '@/shared/limits';
import { setUpStandIn } from '@/test/paypal/fixtures';
import {
  createApprovedOrder,
  createTestCapture,
  ORDER_REQUEST,
  PAYOUT_REQUEST,
  prepareRefundRequest,
} from '@/test/paypal/scenarios';
import type { RunningStandIn } from '@/test/paypal/startStandIn';

const TOKEN_PATH = '/v1/oauth2/token';

async function setUpRecordingStandIn(): Promise<RunningStandIn & { paths: string[] }> {
  const paths: string[] = [];
  const middleware: MiddlewareHandler = (context, next) => {
    paths.push(context.req.path);
    return next();
  };
  return { ...(await setUpStandIn({ middleware })), paths };
}

describe('access token', () => {
  const ORDER_PATH = '/v2/checkout/orders/ID';

  test('is shared by concurrent and later calls', async () => {
    const { client, paths } = await setUpRecordingStandIn();
    await Promise.all([client.getOrder('ID'), client.getOrder('ID')]);
    await client.getOrder('ID');
    expect(paths).toEqual([TOKEN_PATH, ORDER_PATH, ORDER_PATH, ORDER_PATH]);
  });

  test('is renewed before use once it has expired', async () => {
    const { client, paths } = await setUpRecordingStandIn();
    await client.getOrder('ID');
    vi.setSystemTime(Date.now() + 9 * HOUR_MS);
    onTestFinished(() => void vi.useRealTimers());
    await client.getOrder('ID');
    expect(paths).toEqual([TOKEN_PATH, ORDER_PATH, TOKEN_PATH, ORDER_PATH]);
  });

  test('is renewed after HTTP 401', async () => {
    const { client, controls, paths } = await setUpRecordingStandIn();
    await client.getOrder('ID');
    controls.expireTokens();
    await client.getOrder('ID');
    expect(paths.slice(2)).toEqual([ORDER_PATH, TOKEN_PATH, ORDER_PATH]);
  });

  test('is requested again after a failed token request', async () => {
    const { client, controls } = await setUpStandIn();
    controls.injectFault('createToken', 'server_error');
    await expect(client.getOrder('ID')).rejects.toThrow(PayPalUnavailableError);
    expect(await client.getOrder('ID')).toBeNull();
  });

  test('wrong credentials are an error, not a refusal', async () => {
    const { settings } = await setUpStandIn();
    const client = createPayPalClient({ ...settings, clientSecret: 'wrong' });
    await expect(client.createPayout(PAYOUT_REQUEST)).rejects.toThrow(`${TOKEN_PATH} returned HTTP 401`);
  });
});

describe.each([
  {
    operation: 'createOrder',
    collection: 'orders',
    prepareCall: ({ client }: RunningStandIn) => Promise.resolve(() => client.createOrder(ORDER_REQUEST)),
  },
  {
    operation: 'captureOrder',
    collection: 'captures',
    prepareCall: async (paypal: RunningStandIn) => {
      const orderId = await createApprovedOrder(paypal);
      return () => paypal.client.captureOrder(orderId);
    },
  },
  {
    operation: 'refundCapture',
    collection: 'refunds',
    prepareCall: async (paypal: RunningStandIn) => {
      const request = await prepareRefundRequest(paypal);
      return () => paypal.client.refundCapture(request);
    },
  },
  {
    operation: 'createPayout',
    collection: 'payouts',
    prepareCall: ({ client }: RunningStandIn) => Promise.resolve(() => client.createPayout(PAYOUT_REQUEST)),
  },
] as const)('$operation', ({ operation, collection, prepareCall }) => {
  test.each([
    ['rate_limit', 0],
    ['server_error', 0],
    ['lost_response', 1],
    ['malformed_response', 1],
  ] as const)('takes effect once when retried after %s', async (fault, recordCountAfterFault) => {
    const paypal = await setUpStandIn();
    const sendCall = await prepareCall(paypal);
    paypal.controls.injectFault(operation, fault);
    await expect(sendCall()).rejects.toThrow(PayPalUnavailableError);
    expect(paypal.controls.getRecords()[collection]).toHaveLength(recordCountAfterFault);

    expect((await sendCall()).status).not.toBe('refused');
    expect(paypal.controls.getRecords()[collection]).toHaveLength(1);
  });
});

test('a request that gets no response times out', async () => {
  const { client, controls } = await setUpStandIn({ timeoutMs: 200 });
  controls.injectFault('createPayout', 'timeout');
  await expect(client.createPayout(PAYOUT_REQUEST)).rejects.toMatchObject({
    name: 'PayPalUnavailableError',
    cause: { name: 'TimeoutError' },
  });
});

test.each(['getOrder', 'getCapture', 'getRefund', 'getPayout', 'getDispute'] as const)(
  '%s returns null for an unknown id',
  async (operation) => {
    const { client } = await setUpStandIn();
    expect(await client[operation]('UNKNOWN')).toBeNull();
  },
);

test("a gateway's 404 page does not mean that the resource is missing", async () => {
  const middleware: MiddlewareHandler = async (context, next) =>
    context.req.path === TOKEN_PATH ? next() : context.html('<h1>Not Found</h1>', 404);
  const { client } = await setUpStandIn({ middleware });
  await expect(client.getOrder('ID')).rejects.toThrow(PayPalUnavailableError);
});

test('an id with slashes stays one path segment', async () => {
  const paypal = await setUpStandIn();
  const { captureId } = await createTestCapture(paypal);
  expect(await paypal.client.getCapture(`../captures/${captureId}`)).toBeNull();
});
