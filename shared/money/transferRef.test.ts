import { expect, test } from 'vitest';

import { findPaymentReference, readTransferRef } from './transferRef';

const HASH = 'ab12'.repeat(16);

test.for([HASH, ` 0x${HASH.toUpperCase()}\n`, `https://explorer.example/tx/0x${HASH}?tab=logs`])(
  'reads the transaction hash in %j',
  (text) => {
    expect(readTransferRef('crypto', text)).toEqual({ ok: true, value: HASH });
  },
);

test.for([HASH.slice(1), `${HASH}0`, '0x5aAeb6053F3E94C9b9A09f33669435E7Ef1BeAed'])(
  'refuses %j as a transaction hash',
  (text) => {
    expect(readTransferRef('crypto', text).ok).toBe(false);
  },
);

test.for(['tx-125 a', 'ＴＸ１２５Ａ', 'TX/١٢٥/A'])('gives the bank reference %j one spelling', (text) => {
  expect(readTransferRef('bank', text)).toEqual({ ok: true, value: 'TX125A' });
});

test('refuses a bank reference made of punctuation', () => {
  expect(readTransferRef('bank', '- - - -').ok).toBe(false);
});

test.for(['VAL-7K3M-9QX2-PD01', 'val7k3m9qx2pd01', 'SEPA Valisa Ltd VAL 7K3M 9QX2 PD01 thanks'])(
  'finds the payment reference in %j',
  (text) => {
    expect(findPaymentReference(text)).toBe('VAL-7K3M-9QX2-PD01');
  },
);
