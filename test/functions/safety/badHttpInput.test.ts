import { beforeAll, describe, expect, test } from 'vitest';

import { functionsUrl } from '@/dev/stack/addresses';
import { createFunctions } from '@/functions/src/assemble';
import { readDocument } from '@/functions/src/store/read';
import { type RefusalCode, REFUSALS } from '@/shared/refusals';
import { DEEP_ARRAY_JSON, DEEP_OBJECT_JSON, MALFORMED_IDS } from '@/test/functions/safety/badInput/mutations';
import { createMember, type Member } from '@/test/support/account';
import { adminFirestore } from '@/test/support/admin';

// These requests go to the emulated functions, because firebase-functions and Express read them before Valisa does.

const JSON_HEADERS = { 'Content-Type': 'application/json' };
const FORGED_HEADERS = {
  ...JSON_HEADERS,
  Authorization: 'Bearer forged',
  'paypal-auth-algo': 'forged',
  'paypal-cert-url': 'forged',
  'paypal-transmission-id': 'forged',
  'paypal-transmission-sig': 'forged',
  'paypal-transmission-time': 'forged',
};

/** Dot segments are omitted, because `fetch` resolves them before sending. */
const URL_VALUES = [
  ...MALFORMED_IDS.filter((id) => !/^\.+$/.test(id)).map(encodeURIComponent),
  'unknown',
  'x'.repeat(4000),
];

const BAD_REQUESTS: { suffix: string; init?: RequestInit }[] = [
  ...URL_VALUES.map((value) => ({ suffix: `/${value}/full?token=${value}&photoId=${value}` })),
  ...['', '?token=a&token=b', '?token[length]=1', '?token=%E0%A4%A', '?token=a&cancelled=maybe'].map(
    (suffix) => ({ suffix }),
  ),
  { suffix: '/unknown/full', init: { headers: FORGED_HEADERS } },
  { suffix: '', init: { method: 'DELETE' } },
  ...[
    '{}',
    '{"id":"WH-1","event_type":"PAYMENT.CAPTURE.COMPLETED"}',
    DEEP_ARRAY_JSON,
    `{"id":"${'x'.repeat(500_000)}"}`,
  ].map((body) => ({ suffix: '', init: { method: 'POST', headers: FORGED_HEADERS, body } })),
];

const EXPECTED_RESPONSES: Record<string, { status: number; text: string }> = {
  dataExport: { status: 404, text: REFUSALS.downloadLinkExpired },
  ledgerExport: { status: 404, text: REFUSALS.downloadLinkExpired },
  paypalReturn: { status: 404, text: REFUSALS.notFound },
  paypalWebhook: { status: 400, text: 'Bad Request' },
  photo: { status: 404, text: REFUSALS.notFound },
  ping: { status: 204, text: '' },
};

test('every HTTP function is tested here', () => {
  const functions = createFunctions({ secrets: [], createBackend: () => expect.unreachable() });
  const httpFunctionNames = Object.keys(functions).filter(
    (name) => 'httpsTrigger' in (functions[name] as { __endpoint: object }).__endpoint,
  );
  expect(Object.keys(EXPECTED_RESPONSES)).toEqual(httpFunctionNames.sort());
});

test.for(Object.entries(EXPECTED_RESPONSES))(
  `%s gives the same answer to ${BAD_REQUESTS.length} bad requests`,
  async ([name, expected]) => {
    for (const [index, { suffix, init }] of BAD_REQUESTS.entries()) {
      const response = await fetch(`${functionsUrl}/${name}${suffix}`, { ...init, redirect: 'manual' });
      expect({ status: response.status, text: await response.text() }, `BAD_REQUESTS[${index}]`).toEqual({
        status: expected.status,
        text: expect.stringContaining(expected.text),
      });
    }
  },
);

describe('the command callable', () => {
  let member: Member;

  beforeAll(async () => {
    member = await createMember({ displayName: 'Before' });
  });

  function buildCommandJson(displayNameJson: string) {
    return `{"name":"saveProfile","commandId":"bad","input":{"country":"PT","displayName":${displayNameJson}}}`;
  }

  test.for<[string, RefusalCode, string]>([
    ['a deeply nested array', 'invalidInput', buildCommandJson(DEEP_ARRAY_JSON)],
    ['a deeply nested object', 'invalidInput', buildCommandJson(DEEP_OBJECT_JSON)],
    ['an unknown "@type"', 'invalidInput', buildCommandJson('{"@type":"unknown"}')],
    ['a string of 5 MB', 'requestTooLarge', buildCommandJson(`"${'x'.repeat(5_000_000)}"`)],
    ['a deeply nested envelope', 'unknownCommand', DEEP_ARRAY_JSON],
    ['a null envelope', 'unknownCommand', 'null'],
  ])('refuses %s as %s', async ([, code, dataJson]) => {
    const response = await fetch(`${functionsUrl}/command`, {
      method: 'POST',
      headers: { ...JSON_HEADERS, Authorization: `Bearer ${await member.authUser.getIdToken()}` },
      body: `{"data":${dataJson}}`,
    });

    expect(await response.json()).toMatchObject({ error: { details: { code } } });
    expect(await readDocument(adminFirestore, 'users', member.id)).toMatchObject({ displayName: 'Before' });
  });
});

test('text that ends in half of a surrogate pair is stored with a replacement character', async () => {
  const { id } = await createMember({ displayName: 'Ana \ud83c' });
  expect(await readDocument(adminFirestore, 'users', id)).toMatchObject({ displayName: 'Ana \ufffd' });
});

test('a ledger link stops working when its moderator loses the role', async () => {
  const moderator = await createMember({ isModerator: true });
  const { url } = await moderator.runCommand('createLedgerExport', {
    firstDay: '2020-01-01',
    lastDay: '2020-01-01',
  });
  expect((await fetch(url)).status).toBe(200);

  await adminFirestore.doc(`users/${moderator.id}`).update({ role: 'member' });

  expect((await fetch(url)).status).toBe(404);
});
