import { type ReactElement, useState } from 'react';

import { CATEGORY_OPTIONS } from '@/components/listings/categoryOptions';
import { type FieldProps, OptionSheet, SelectField } from '@/components/ui';
import { CATEGORIES, type CategoryId } from '@/data/categories';

interface CategoryFieldProps extends FieldProps {
  value: CategoryId | null;
  onChange: (category: CategoryId) => void;
}

export function CategoryField({ value, onChange, ...field }: CategoryFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const category = value && CATEGORIES[value];
  return (
    <>
      <SelectField
        {...field}
        value={category && category.label}
        icon={category?.icon}
        placeholder="Choose a category"
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={field.label}
        options={CATEGORY_OPTIONS}
        selectedValue={value}
        onSelect={(option) => onChange(option.value)}
      />
    </>
  );
}
