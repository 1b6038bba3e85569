import type { ParseResult } from '../text/parseResult';
import { LOCAL_ACCOUNT_FORMATS, type LocalAccountFormat } from './payoutRefFormats';

interface AccountFields {
  format: LocalAccountFormat;
  code: string;
  account: string;
}

/** The words of a reference, grouped by their label. */
interface WordGroups {
  unlabelled: string[];
  code: string[];
  account: string[];
}

const FORMATS: LocalAccountFormat[] = Object.values(LOCAL_ACCOUNT_FORMATS);
const CODE_LABELS = FORMATS.flatMap((format) => format.labels);
const ACCOUNT_LABELS = ['ACCOUNT', 'ACCT', 'ACC', 'CHECKING', 'SAVINGS', 'CUENTA'];
const IGNORED_WORDS = ['NUMBER', 'NUM', 'NO', 'NR', 'CODE', 'BANK', 'TRANSIT', 'ACH', 'WIRE', 'US', 'AND'];

/** Every word that labels a field of a local account. */
export const LOCAL_ACCOUNT_LABELS = [...CODE_LABELS, ...ACCOUNT_LABELS];

const UNKNOWN_FORMAT_MESSAGE =
  'Enter an IBAN, or name each number, as in “Routing …, account …”. Sort code, IFSC, BSB, SWIFT, CLABE and CBU work too';

function groupByPrecedingLabel(words: string[]): WordGroups {
  const groups: WordGroups = { unlabelled: [], code: [], account: [] };
  let currentGroup = groups.unlabelled;
  for (const word of words) {
    if (CODE_LABELS.includes(word)) currentGroup = groups.code;
    else if (ACCOUNT_LABELS.includes(word)) currentGroup = groups.account;
    else if (!IGNORED_WORDS.includes(word)) currentGroup.push(word);
  }
  return groups;
}

function groupWords(words: string[]): WordGroups {
  const hasTrailingLabels = /\d/.test(words[0] ?? '') && !/\d/.test(words.at(-1) ?? '');
  const groups = groupByPrecedingLabel(words);
  if (!hasTrailingLabels) return groups;
  // Labels follow their values, as in "021000021 (routing) 001234567 (account)".
  const { unlabelled, code, account } = groupByPrecedingLabel([...words].reverse());
  return unlabelled.length > 0 ? groups : { unlabelled, code: code.reverse(), account: account.reverse() };
}

/** Splits `words` at the first word boundary that completes a code. Without one, all of them are the code. */
function splitAfterCode(format: LocalAccountFormat, words: string[]): AccountFields {
  const lastIndex = words.findIndex((_word, index) =>
    format.code.pattern.test(words.slice(0, index + 1).join('')),
  );
  const codeWordCount = lastIndex === -1 ? words.length : lastIndex + 1;
  return {
    format,
    code: words.slice(0, codeWordCount).join(''),
    account: words.slice(codeWordCount).join(''),
  };
}

/** Recognizes only layouts that one country uses: 6 digits and then 8 could be British or Australian. */
function inferFormat(words: string[]): LocalAccountFormat | undefined {
  const { unitedStates, unitedKingdom, india, mexico, argentina } = LOCAL_ACCOUNT_FORMATS;
  const layout = words.join(' ');
  if (/^\d{9}\b|^(?:\d{3} \d{3} \d{3}|\d{4} \d{4} \d) \d+$/.test(layout)) return unitedStates;
  if (/^\d\d \d\d \d\d \d{4} ?\d{4}$/.test(layout)) return unitedKingdom;
  if (india.code.pattern.test(words[0] ?? '')) return india;
  return [mexico, argentina].find((format) => format.code.pattern.test(words.join('')));
}

function extractFields(words: string[]): AccountFields | undefined {
  const { unlabelled, code, account } = groupWords(words);
  const format = FORMATS.find(({ labels }) => labels.some((label) => words.includes(label)));
  if (!format) {
    const values = [...unlabelled, ...account];
    const inferredFormat = inferFormat(values);
    // Digits labelled as the account number never supply the bank's code.
    if (!inferredFormat || (inferredFormat.account && unlabelled.length === 0)) return undefined;
    return splitAfterCode(inferredFormat, values);
  }
  // A name before the first label is harmless; a number there is ambiguous.
  if (unlabelled.some((word) => /\d/.test(word))) return undefined;
  if (code.length === 0 || account.length === 0) return splitAfterCode(format, [...code, ...account]);
  return { format, code: code.join(''), account: account.join('') };
}

function findFieldError({ format, code, account }: AccountFields): string | null {
  if (!format.code.pattern.test(code) || (!format.account && account !== '')) {
    return `${format.name} must have ${format.code.description}`;
  }
  if (format.code.hasValidCheckDigits?.(code) === false)
    return `${format.name} has a typo: its check digit doesn’t match`;
  if (format.account && !format.account.pattern.test(account)) {
    return `Enter the full account number, which has ${format.account.description}`;
  }
  return null;
}

/** Parses the upper-case `words` of a reference to a form such as "Sort code 200000, account 55779911". */
export function readLocalAccount(words: string[]): ParseResult<string> {
  const fields = extractFields(words);
  if (!fields) return { ok: false, message: UNKNOWN_FORMAT_MESSAGE };
  const message = findFieldError(fields);
  if (message) return { ok: false, message };
  const labelledCode = `${fields.format.name} ${fields.code}`;
  return { ok: true, value: fields.account ? `${labelledCode}, account ${fields.account}` : labelledCode };
}
