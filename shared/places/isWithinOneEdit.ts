/** Tests whether at most one insertion, deletion, substitution or transposition turns `left` into `right`. */
export function isWithinOneEdit(left: string, right: string): boolean {
  if (Math.abs(left.length - right.length) > 1) return false;
  let index = 0;
  while (index < left.length && left[index] === right[index]) index++;

  const hasEqualSuffix = (leftSkip: number, rightSkip: number): boolean =>
    left.slice(index + leftSkip) === right.slice(index + rightSkip);
  const isTransposed = left[index] === right[index + 1] && left[index + 1] === right[index];
  return (
    hasEqualSuffix(1, 1) ||
    hasEqualSuffix(1, 0) ||
    hasEqualSuffix(0, 1) ||
    (isTransposed && hasEqualSuffix(2, 2))
  );
}
