import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { FormTextField } from '@/components/commands/FormTextField';
import { CategoryField } from '@/components/listings/editor/CategoryField';
import type { EditorStepProps } from '@/components/listings/editor/editorStep';
import { PhotosField } from '@/components/photos/PhotosField';
import { useFieldBinding } from '@/hooks/commands/useFieldBinding';
import { LIMITS } from '@/shared/limits';
import { getProductHost, readProductUrl } from '@/shared/listings/productUrl';

function getProductUrlHint(text: string): string {
  const url = readProductUrl(text);
  return url.ok && url.value
    ? `Opens ${getProductHost(url.value)}`
    : 'So the traveler buys exactly the right one.';
}

export function ItemStep({ kind, form }: EditorStepProps): ReactElement {
  const { control } = form;
  const [title, description, productUrl] = useWatch({
    control,
    name: ['title', 'description', 'productUrl'],
  });
  const category = useFieldBinding(form, 'category');
  const photos = useFieldBinding(form, 'photos');

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="Brand, model, size"
        multiline
        isCompact
        submitBehavior="blurAndSubmit"
        characterLimit={LIMITS.titleLength}
        characterCount={title.trim().length}
      />
      <CategoryField
        {...category}
        label="Category"
        hint="No weapons, drugs, live animals or counterfeit goods."
      />
      <PhotosField
        {...photos}
        label="Photos (optional)"
        hint={`Up to ${LIMITS.photosPerListing}. The first one is the cover.`}
        maxCount={LIMITS.photosPerListing}
      />
      {kind === 'request' && (
        <FormTextField
          control={control}
          name="productUrl"
          label="Product link (optional)"
          hint={getProductUrlHint(productUrl)}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <FormTextField
        control={control}
        name="description"
        label="Description (optional)"
        placeholder={
          kind === 'request' ? 'Color, where to find it, with or without the box' : 'What makes it special'
        }
        multiline
        characterLimit={LIMITS.descriptionLength}
        characterCount={description.trim().length}
      />
    </>
  );
}
