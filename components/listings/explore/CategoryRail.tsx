import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { CategoryIllustration } from '@/components/listings/CategoryIllustration';
import { joinClasses, Rail, Text, Touchable } from '@/components/ui';
import { CATEGORIES, CATEGORY_IDS, type CategoryId } from '@/data/categories';
import type { ListingFilters } from '@/shared/listings/filters';

interface CategoryRailProps {
  selectedCategory: CategoryId | null;
  onChange: (changes: Pick<ListingFilters, 'category'>) => void;
}

/** Pressing the selected category clears it. Memoised, because Explore renders on every keystroke. */
export const CategoryRail = memo(function CategoryRail({
  selectedCategory,
  onChange,
}: CategoryRailProps): ReactElement {
  return (
    <Rail className="pb-3">
      {CATEGORY_IDS.map((category) => {
        const isSelected = category === selectedCategory;
        return (
          <Touchable
            key={category}
            role="checkbox"
            aria-checked={isSelected}
            className="items-center gap-0.5"
            onPress={() => onChange({ category: isSelected ? null : category })}
          >
            <View
              className={joinClasses(
                'rounded-full border-2 p-0.5',
                isSelected ? 'border-accent' : 'border-transparent',
              )}
            >
              <CategoryIllustration category={category} className="h-14 w-14 rounded-full" />
            </View>
            <Text variant="captionStrong" tone={isSelected ? 'accent' : 'secondary'}>
              {CATEGORIES[category].label}
            </Text>
          </Touchable>
        );
      })}
    </Rail>
  );
});
