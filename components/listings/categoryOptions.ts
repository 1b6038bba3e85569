import type { SheetOption } from '@/components/ui';
import { CATEGORIES, CATEGORY_IDS, type CategoryId } from '@/data/categories';

export const CATEGORY_OPTIONS: SheetOption<CategoryId>[] = CATEGORY_IDS.map((id) => {
  const { label, icon } = CATEGORIES[id];
  return { value: id, label, icon };
});
