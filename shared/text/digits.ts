const DECIMAL_DIGIT = /\p{Nd}/u;

/** Unicode encodes each script's digits as a contiguous run that starts at zero. */
function getDigitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let runStart = codePoint;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(runStart - 1))) runStart -= 1;
  return (codePoint - runStart) % 10;
}

/** Replaces the decimal digits of any script with ASCII digits and drops invisible format characters. */
export function normalizeDigits(text: string): string {
  return text.replace(/\p{Cf}/gu, '').replace(/\p{Nd}/gu, (digit) => String(getDigitValue(digit)));
}
