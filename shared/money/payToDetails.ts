import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { friendlyFormatIBAN, isValidIBAN } from 'ibantools';

import { formatDecimal } from './currency';
import type { ReceivingAccount } from './operatorSettings';

/** USDC, USDT and EURC have six decimals, of which the amount uses two. */
const AMOUNT_TAG_LENGTH = 4;

interface PayToRequest {
  account: ReceivingAccount;
  amount: number;
  reference: string;
}

interface PayToDetail {
  label: string;
  value: string;
}

/**
 * A stablecoin transfer has no reference field, and anyone can report its public hash. Four decimals below the
 * cent, derived from `reference`, show the moderator which Payment it was sent for. The ledger ignores them.
 */
export function getAmountTag(reference: string): string {
  // Each digit is 1 to 9, because block explorers drop trailing zeros.
  return Array.from(
    sha256(utf8ToBytes(reference)).subarray(0, AMOUNT_TAG_LENGTH),
    (byte) => 1 + (byte % 9),
  ).join('');
}

/** Removes the tag of `reference` from the end of an amount that was copied with all its decimals. */
export function removeAmountTag(amountText: string, reference: string): string {
  return amountText.replace(new RegExp(`([.,]\\d{2})${getAmountTag(reference)}\\s*$`), '$1');
}

export function listPayToDetails({ account, amount, reference }: PayToRequest): PayToDetail[] {
  const decimal = formatDecimal(amount, account.currency);
  if (account.method === 'crypto') {
    return [
      { label: 'Exact amount', value: `${decimal}${getAmountTag(reference)} ${account.asset}` },
      { label: 'Network', value: account.network },
      { label: 'Address', value: account.address },
      { label: 'Reference', value: reference },
    ];
  }
  const iban = isValidIBAN(account.accountNumber) ? friendlyFormatIBAN(account.accountNumber) : null;
  return [
    { label: 'Exact amount', value: `${decimal} ${account.currency}` },
    { label: 'Reference', value: reference },
    { label: 'Account holder', value: account.holder },
    iban ? { label: 'IBAN', value: iban } : { label: 'Account', value: account.accountNumber },
    ...(account.bic ? [{ label: 'BIC', value: account.bic }] : []),
    { label: 'Bank', value: account.bankName },
  ];
}

/** Returns the address for a wallet, an EPC069-12 credit transfer for a euro IBAN, and otherwise the details as text. */
export function buildPayToQrContent(request: PayToRequest): string {
  const { account, amount, reference } = request;
  if (account.method === 'crypto') return account.address;
  if (account.currency !== 'EUR' || !isValidIBAN(account.accountNumber)) {
    return listPayToDetails(request)
      .map(({ label, value }) => `${label}: ${value}`)
      .join('\n');
  }
  const header = ['BCD', '002', '1', 'SCT'];
  const beneficiary = [account.bic ?? '', account.holder, account.accountNumber];
  // The two empty lines are the purpose code and the structured reference.
  return [...header, ...beneficiary, `EUR${formatDecimal(amount, 'EUR')}`, '', '', reference].join('\n');
}
