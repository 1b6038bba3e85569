import * as z from 'zod';

import { CATEGORY_IDS, PROHIBITED_CATEGORIES } from '../../data/categories';

function describeInvalidCategory(input: unknown): string {
  const name = typeof input === 'string' ? input.toLowerCase() : '';
  const prohibited = Object.values(PROHIBITED_CATEGORIES).find(({ stem }) => name.includes(stem));
  return prohibited ? `Valisa does not allow ${prohibited.label}` : 'Choose a category';
}

export const categorySchema = z.enum(CATEGORY_IDS, { error: ({ input }) => describeInvalidCategory(input) });
