import * as z from 'zod';

import { LIMITS } from '../limits';
import { foldText } from '../text/foldText';
import { createRequiredTextSchema } from '../text/schemas';

/** Latin, Arabic, full-width and ideographic commas. */
const INTEREST_SEPARATOR = /[,،，、]/;

/** Ignores case and accents. */
export function includesInterest(interests: string[], interest: string): boolean {
  return interests.map(foldText).includes(foldText(interest));
}

export function removeInterest(interests: string[], interest: string): string[] {
  return interests.filter((candidate) => foldText(candidate) !== foldText(interest));
}

function removeDuplicates(interests: string[]): string[] {
  return [...new Map(interests.map((interest) => [foldText(interest), interest])).values()];
}

/** Splits typed text, such as "#tea, vinyl", into interests. */
export function splitInterests(text: string): string[] {
  return text
    .split(INTEREST_SEPARATOR)
    .map((part) => part.trim().replace(/^#/, ''))
    .filter((interest) => interest !== '');
}

export const interestsSchema = z
  .array(createRequiredTextSchema('An interest', LIMITS.interestLength))
  .overwrite(removeDuplicates)
  .max(LIMITS.interestCount, `Choose at most ${LIMITS.interestCount} interests`);
