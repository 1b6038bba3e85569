import { expect, test } from 'vitest';

import { buildPayToQrContent, getAmountTag, listPayToDetails, removeAmountTag } from './payToDetails';

const request = { amount: 119_900, reference: 'VAL-7K3M-9QX2-PD4T' };
const bankAccount = {
  id: 'main',
  method: 'bank',
  bankName: 'Bank',
  holder: 'Valisa',
  accountNumber: 'DE89370400440532013000',
  bic: null,
} as const;

test('a euro IBAN gets an EPC credit transfer', () => {
  expect(buildPayToQrContent({ ...request, account: { ...bankAccount, currency: 'EUR' } })).toBe(
    'BCD\n002\n1\nSCT\n\nValisa\nDE89370400440532013000\nEUR1199.00\n\n\nVAL-7K3M-9QX2-PD4T',
  );
});

test('another bank account gets its details as text', () => {
  expect(buildPayToQrContent({ ...request, account: { ...bankAccount, currency: 'GBP' } })).toContain(
    'Exact amount: 1199.00 GBP\nReference: VAL-7K3M-9QX2-PD4T',
  );
});

test('a stablecoin amount ends in four decimals below the cent', () => {
  const account = {
    id: 'usdc',
    method: 'crypto',
    currency: 'USD',
    asset: 'USDC',
    network: 'Base',
    address: '0x0',
  } as const;
  expect(listPayToDetails({ ...request, account })[0]?.value).toMatch(/^1199\.00[1-9]{4} USDC$/);
});

test('the amount tag depends on the reference', () => {
  expect(getAmountTag('VAL-7K3M-9QX2-PD4V')).not.toBe(getAmountTag(request.reference));
});

test('removeAmountTag removes the tag of the reference', () => {
  expect(removeAmountTag(`110.00${getAmountTag(request.reference)}`, request.reference)).toBe('110.00');
});

test.each([
  { kind: 'another tag', amountText: `110.00${getAmountTag('VAL-0000-0000-0000')}` },
  { kind: 'whole units that equal the tag', amountText: `11${getAmountTag(request.reference)}` },
])('removeAmountTag keeps $kind', ({ amountText }) => {
  expect(removeAmountTag(amountText, request.reference)).toBe(amountText);
});
