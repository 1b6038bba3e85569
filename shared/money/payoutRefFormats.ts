/** A national way to identify a bank account, for countries whose banks do not use IBANs at home. */
export interface LocalAccountFormat {
  /** Starts the normalized reference and names the code in messages. */
  name: string;
  /** Upper-case words that members write before the code. */
  labels: string[];
  code: { pattern: RegExp; description: string; hasValidCheckDigits?: (code: string) => boolean };
  /** Omitted when the code alone identifies the account. */
  account?: { pattern: RegExp; description: string };
}

/** Tests whether the sum of `digits` times `weights`, which repeat, is a multiple of 10. */
function hasWeightedChecksum(digits: string, weights: number[]): boolean {
  const products = Array.from(
    digits,
    (digit, index) => Number(digit) * (weights[index % weights.length] ?? 0),
  );
  const sum = products.reduce((total, product) => total + product, 0);
  return sum > 0 && sum % 10 === 0;
}

export const LOCAL_ACCOUNT_FORMATS = {
  unitedStates: {
    name: 'Routing number',
    labels: ['ROUTING', 'ABA', 'RTN', 'RT'],
    code: {
      pattern: /^\d{9}$/,
      description: '9 digits',
      hasValidCheckDigits: (code) => hasWeightedChecksum(code, [3, 7, 1]),
    },
    account: { pattern: /^\d{4,17}$/, description: '4 to 17 digits' },
  },
  unitedKingdom: {
    name: 'Sort code',
    labels: ['SORT', 'SORTCODE'],
    code: { pattern: /^\d{6}$/, description: '6 digits' },
    account: { pattern: /^\d{8}$/, description: '8 digits' },
  },
  india: {
    name: 'IFSC',
    labels: ['IFSC'],
    code: { pattern: /^[A-Z]{4}0[A-Z\d]{6}$/, description: '4 letters, a zero and 6 more characters' },
    account: { pattern: /^\d{9,18}$/, description: '9 to 18 digits' },
  },
  australia: {
    name: 'BSB',
    labels: ['BSB'],
    code: { pattern: /^\d{6}$/, description: '6 digits' },
    account: { pattern: /^\d{5,10}$/, description: '5 to 10 digits' },
  },
  mexico: {
    name: 'CLABE',
    labels: ['CLABE'],
    code: {
      pattern: /^\d{18}$/,
      description: '18 digits',
      hasValidCheckDigits: (code) => hasWeightedChecksum(code, [3, 7, 1]),
    },
  },
  argentina: {
    name: 'CBU',
    labels: ['CBU', 'CVU'],
    code: {
      pattern: /^\d{22}$/,
      description: '22 digits',
      hasValidCheckDigits: (code) =>
        hasWeightedChecksum(code.slice(0, 8), [7, 1, 3, 9, 7, 1, 3, 1]) &&
        hasWeightedChecksum(code.slice(8), [3, 9, 7, 1, 3, 9, 7, 1, 3, 9, 7, 1, 3, 1]),
    },
  },
  international: {
    name: 'SWIFT code',
    labels: ['SWIFT', 'BIC'],
    code: {
      pattern: /^[A-Z]{6}[A-Z\d]{2}(?:[A-Z\d]{3})?$/,
      description: '8 or 11 characters, the first 6 of them letters',
    },
    account: { pattern: /^\d[A-Z\d]{4,33}$/, description: '5 to 34 characters and starts with a digit' },
  },
} satisfies Record<string, LocalAccountFormat>;
