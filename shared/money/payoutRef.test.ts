import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import type { PaymentMethod } from './documents';
import { maskPayoutRef, readPayoutRef } from './payoutRef';
import { getAddressFamily } from './payoutRefCrypto';

const IBAN = 'DE89370400440532013000';
const US_ACCOUNT = 'Routing number 021000021, account 001234567';
const EVM_ADDRESS = '0x7A3Bc91DE04f5a6b8C2D9e1F30a4b5c6D7e8f9ab';
const TRON_ADDRESS = 'TJiR1jwTqj2LHVy3XQK2yuqqiAf9WrpHYd';

const VALID_REFERENCES: [method: PaymentMethod, text: string, expected: string][] = [
  ['paypal', ' Ana@Example.COM ', 'ana@example.com'],
  ['paypal', 'Ana Silva <ana+shop@example.com>', 'ana+shop@example.com'],
  ['paypal', 'mailto:ana＠example.com\u200b', 'ana@example.com'],
  ['bank', 'de89 3704 0044 0532 0130 00', IBAN],
  ['bank', 'IBAN: DE89-3704-0044-0532-0130-00', IBAN],
  ['bank', 'ＤＥ８９\u00a0٣٧٠٤ 0044 0532 0130 00', IBAN],
  ['bank', `BIC COBADEFFXXX, IBAN ${IBAN}`, IBAN],
  ['bank', 'NO 93 8601 1117 947', 'NO9386011117947'],
  ['bank', '021000021 001234567', US_ACCOUNT],
  ['bank', '021000021/001234567', US_ACCOUNT],
  ['bank', '021000021-0012-34567', US_ACCOUNT],
  ['bank', '021-000-021, 001234567', US_ACCOUNT],
  ['bank', 'US 021000021 001234567', US_ACCOUNT],
  ['bank', 'Routing #: 021000021\nAccount #: 0012 3456 7', US_ACCOUNT],
  ['bank', 'Account no. 001234567; ABA 021000021', US_ACCOUNT],
  ['bank', 'routing021000021 acct001234567', US_ACCOUNT],
  ['bank', 'Routing/account: 021000021/001234567', US_ACCOUNT],
  ['bank', '021000021 (routing) 001234567 (account)', US_ACCOUNT],
  ['bank', 'Citibank ACH routing 021000021 checking 001234567', US_ACCOUNT],
  ['bank', '20-00-00 55779911', 'Sort code 200000, account 55779911'],
  ['bank', 'sort code 200000 55779911', 'Sort code 200000, account 55779911'],
  ['bank', 'hdfc0001234 50100123456789', 'IFSC HDFC0001234, account 50100123456789'],
  ['bank', 'A/C No: 50100123456789 IFSC: HDFC0001234', 'IFSC HDFC0001234, account 50100123456789'],
  ['bank', 'BSB 062-000 Acc 1234 5678', 'BSB 062000, account 12345678'],
  ['bank', '032 180 00011835971 9', 'CLABE 032180000118359719'],
  ['bank', '2850590940090418135201', 'CBU 2850590940090418135201'],
  ['bank', 'swift/bic botkjpjt account 123-4567890', 'SWIFT code BOTKJPJT, account 1234567890'],
  ['crypto', ` ${EVM_ADDRESS}\n`, EVM_ADDRESS],
  ['crypto', EVM_ADDRESS.toLowerCase(), EVM_ADDRESS],
  ['crypto', EVM_ADDRESS.toUpperCase(), EVM_ADDRESS],
  ['crypto', `ethereum:${EVM_ADDRESS}@137`, EVM_ADDRESS],
  ['crypto', TRON_ADDRESS, TRON_ADDRESS],
  ['crypto', 'TB1XkeWaRdNMtfsKxtBfXjs4LtMTEuYpf8', 'TB1XkeWaRdNMtfsKxtBfXjs4LtMTEuYpf8'],
];

function getRefusalMessage(method: PaymentMethod, text: string): string | null {
  const result = readPayoutRef(method, text);
  return result.ok ? null : result.message;
}

describe('readPayoutRef', () => {
  test.each(VALID_REFERENCES)('normalizes the %s reference %j', (method, text, expected) => {
    expect(readPayoutRef(method, text)).toEqual({ ok: true, value: expected });
  });

  test.each(['', 'ana@example', 'ana silva@example.com', 'ana@example.com, Bo <bo@example.com>'])(
    'refuses the e-mail address %j',
    (text) => {
      expect(getRefusalMessage('paypal', text)).toMatch('e-mail address');
    },
  );

  test.each([
    ['DE88 3704 0044 0532 0130 00', 'IBAN has a typo'],
    ['DE89 3704 0044 0532 0130 0', 'has 22 characters, but this one has 21'],
    ['XX89 3704 0044 0532 0130 00', 'country that uses IBANs'],
    ['SWIFT COBADEFF, account DE88370400440532013000', 'IBAN has a typo'],
    ['IBAN 021000021 001234567', 'An IBAN starts'],
    ['021000022 001234567', 'Routing number has a typo'],
    ['000000000 001234567', 'Routing number has a typo'],
    ['Routing 02100002, account 1001234567', 'must have 9 digits'],
    ['021000021', 'full account number'],
    ['021000021 ****4567', 'full account number'],
    ['021000021 …4567', 'full account number'],
    ['Account 021000021 4567', 'name each number'],
    ['Citibank 021000022 001234567', 'name each number'],
    ['062000 12345678', 'name each number'],
    ['4111 1111 1111 1111', 'name each number'],
    ['032180000118359718', 'CLABE has a typo'],
    ['CBU 2850590940090418135202', 'CBU has a typo'],
    ['', 'Enter an IBAN'],
  ])('refuses the bank account %j with "%s"', (text, cause) => {
    expect(getRefusalMessage('bank', text)).toMatch(cause);
  });

  test.each([
    ['1A1zP1eP5QGefi2DMPTfTL5SLmv7DivfNa', 'Bitcoin'],
    ['bc1qar0srrr7xfkvy5l643lydnw9re59gtzzwf5mdq', 'Bitcoin'],
    [EVM_ADDRESS.replace('7', '8'), 'typo'],
    [EVM_ADDRESS.slice(0, -1), '40 characters'],
    [`${TRON_ADDRESS.slice(0, -2)}11`, 'typo'],
    [`0x${'0'.repeat(40)}`, 'Nobody owns'],
    [`0x${'0'.repeat(36)}dEaD`, 'Nobody owns'],
    ['T9yD14Nj9j7xAB4dbGeiX9h8unkKHxuWwb', 'Nobody owns'],
    [`ethereum:${EVM_ADDRESS}/transfer?address=${EVM_ADDRESS}`, 'wallet’s address'],
  ])('refuses the address %s with "%s" and the supported networks', (text, cause) => {
    expect(getRefusalMessage('crypto', text)).toMatch(new RegExp(`${cause}.*EVM.*TRON`));
  });

  test.each(['paypal', 'bank', 'crypto'] as const)('refuses oversized %s input by its length', (method) => {
    expect(getRefusalMessage(method, '1'.repeat(5_000_000))).toMatch('at most 200 characters');
  });

  test('refuses any edited reference with a message, or normalizes it idempotently', async () => {
    const edits = fc.record({
      reference: fc.constantFrom(...VALID_REFERENCES),
      index: fc.nat(45),
      deleteCount: fc.oneof(fc.nat(2), fc.nat(60)),
      insertion: fc.oneof(fc.stringMatching(/^[\dA-Za-z ,.-]{0,3}$/), fc.string({ unit: 'binary' })),
    });
    await fc.assert(
      fc.property(edits, ({ reference: [method, text], index, deleteCount, insertion }) => {
        const result = readPayoutRef(
          method,
          text.slice(0, index) + insertion + text.slice(index + deleteCount),
        );
        if (result.ok) expect(readPayoutRef(method, result.value)).toEqual(result);
        else expect(result.message).not.toBe('');
      }),
      { seed: 1, numRuns: 5000 },
    );
  });
});

test.each([
  ['paypal', 'ana@example.com', 'a••••@example.com'],
  ['paypal', 'a@example.com', '••••@example.com'],
  ['bank', IBAN, '•••• 3000'],
  ['bank', US_ACCOUNT, '•••• 4567'],
  ['bank', 'Routing number 021000021, account 1234', '•••• 34'],
  ['crypto', EVM_ADDRESS, '0x7A3B••••f9ab'],
] as const)('maskPayoutRef masks the %s reference %s as %s', (method, reference, expected) => {
  expect(maskPayoutRef(method, reference)).toBe(expected);
});

test.each([
  [EVM_ADDRESS, 'evm'],
  [TRON_ADDRESS, 'tron'],
])('getAddressFamily identifies %s as %s', (address, family) => {
  expect(getAddressFamily(address)).toBe(family);
});
