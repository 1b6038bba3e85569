import { foldText } from './foldText';

export interface Token {
  /** The folded word without inner punctuation: `wh1000xm5` for "WH-1000XM5". */
  term: string;
  /** The letter and digit runs of a compound (`wh`, `1000`, `xm`, `5`); empty for a simple word. */
  parts: string[];
}

/** Regular expression ranges of Thai, Lao, Myanmar, Khmer, kana, Han and Hangul. */
const UNSPACED_SCRIPT_RANGES =
  '\\u0e01-\\u0eff\\u1000-\\u109f\\u1780-\\u17ff\\u3005\\u3041-\\u30fa\\u30fc\\u3400-\\u9fff\\uac00-\\ud7a3';

const UNSPACED_RUN = new RegExp(`([${UNSPACED_SCRIPT_RANGES}]+)`);
const WORD = /[\p{L}\p{M}\p{N}]+(?:[-‐–.&'][\p{L}\p{M}\p{N}]+)*/gu;
const LETTER_OR_DIGIT_RUN = /[\p{L}\p{M}]+|\p{N}+(?:\.\p{N}+)?/gu;
const DECIMAL_COMMA = /(\d),(\d)/g;
const HIRAGANA = /[\u3041-\u3096]/g;
const KATAKANA_OFFSET = 0x60;

function isUnspacedScript(text: string): boolean {
  return UNSPACED_RUN.test(text);
}

/** A Japanese keyboard produces hiragana first, so "かめら" must find "カメラ". */
function convertToKatakana(hiragana: string): string {
  return String.fromCharCode(hiragana.charCodeAt(0) + KATAKANA_OFFSET);
}

/** Scripts without word separators are tokenized as overlapping character bigrams. */
function tokenizeUnspacedRun(run: string): Token[] {
  const bigramCount = Math.max(1, run.length - 1);
  return Array.from({ length: bigramCount }, (_, index) => ({
    term: run.slice(index, index + 2),
    parts: [],
  }));
}

function tokenizeWords(text: string): Token[] {
  return (text.match(WORD) ?? []).map((word) => {
    const runs = word.match(LETTER_OR_DIGIT_RUN) ?? [];
    return { term: runs.join(''), parts: runs.length > 1 ? runs : [] };
  });
}

/** Splits a title or a query into folded tokens, in reading order. */
export function tokenizeText(text: string): Token[] {
  return foldText(text)
    .replace(DECIMAL_COMMA, '$1.$2')
    .replace(HIRAGANA, convertToKatakana)
    .split(UNSPACED_RUN)
    .flatMap((segment) =>
      isUnspacedScript(segment) ? tokenizeUnspacedRun(segment) : tokenizeWords(segment),
    );
}

/** Returns the distinct terms under which `title` is indexed: whole terms first, then their parts. */
export function extractIndexTerms(title: string): string[] {
  const tokens = tokenizeText(title);
  const terms = tokens.map((token) => token.term);
  const parts = tokens.flatMap((token) => (isUnspacedScript(token.term) ? [...token.term] : token.parts));
  return [...new Set([...terms, ...parts])];
}
