import { declaredParams } from 'firebase-functions/params';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { readParameters } from '@/functions/src/parameters';

const KEY = Buffer.alloc(32, 'key').toString('base64');

const ENVIRONMENT = {
  FUNCTIONS_URL: 'https://functions.example',
  APP_URLS: '["valisa://"]',
  OPERATOR_SETTINGS: '{}',
  PAYPAL_URL: 'https://paypal.example',
  PAYPAL_CLIENT_ID: 'client',
  PAYPAL_WEBHOOK_ID: 'webhook',
  PAYPAL_CLIENT_SECRET: 'secret\n',
  HANDOVER_CODE_KEY: KEY,
  PAYOUT_KEYS: `${KEY}, ${KEY}`,
};

beforeEach(() => {
  for (const [name, value] of Object.entries(ENVIRONMENT)) vi.stubEnv(name, value);
});
afterEach(() => vi.unstubAllEnvs());

test('complete parameters are read without surrounding whitespace', () => {
  expect(readParameters()).toMatchObject({
    paypal: { clientSecret: 'secret' },
    settings: { appUrls: ['valisa://'], payoutKeys: [KEY, KEY] },
  });
});

test.for(declaredParams.map(({ name }) => name))('a missing %s is named', (name) => {
  vi.stubEnv(name, undefined);
  expect(readParameters).toThrow(`Parameter ${name} is missing or invalid`);
});

test('an invalid secret is named without being quoted', () => {
  vi.stubEnv('HANDOVER_CODE_KEY', 'c2hvcnQ=');
  expect(readParameters).toThrow(
    new Error('Parameter HANDOVER_CODE_KEY is missing or invalid: ✖ Expected 32 bytes in base64'),
  );
});

test('an invalid operator setting is named with its path', () => {
  vi.stubEnv('OPERATOR_SETTINGS', '{"paypalCurrencies":["IDR"]}');
  expect(readParameters).toThrow(/OPERATOR_SETTINGS.*paypalCurrencies\[0\]/s);
});
