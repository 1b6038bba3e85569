import { type ReactElement, useState } from 'react';
import { Controller } from 'react-hook-form';
import { View } from 'react-native';

import { CommandButton } from '@/components/commands/CommandButton';
import { DiscardChangesGuard } from '@/components/commands/DiscardChangesGuard';
import { FormTextField } from '@/components/commands/FormTextField';
import { ReleasedNotice } from '@/components/deals/handover/ReleasedNotice';
import { StepUnavailable } from '@/components/deals/StepUnavailable';
import { MemberAvatar } from '@/components/people/MemberAvatar';
import { Button, FieldMessage, navigateBack, Screen, showToast, StarsInput, Text } from '@/components/ui';
import { useCommand } from '@/hooks/commands/useCommand';
import { useSchemaForm } from '@/hooks/commands/useSchemaForm';
import { useDealFlow } from '@/hooks/deals/useDealFlow';
import { useMemberCard } from '@/hooks/people/useMemberCard';
import { ratingSchema } from '@/shared/deals/commands';
import type { Deal } from '@/shared/deals/documents';
import { getOtherRole, getPartyId } from '@/shared/deals/roles';
import { LIMITS } from '@/shared/limits';

export function RatingScreen({ deal }: { deal: Deal }): ReactElement {
  const { role, findRefusal } = useDealFlow(deal);
  const otherPartyId = getPartyId(deal, getOtherRole(role));
  const { name } = useMemberCard(otherPartyId);
  const rateDeal = useCommand('rateDeal');
  const [isSent, setIsSent] = useState(false);
  const { control, handleSubmit, formState } = useSchemaForm({
    schema: ratingSchema,
    defaultValues: { stars: 0, text: '' },
  });

  const sendRating = handleSubmit(async (rating) => {
    if (!(await rateDeal.run({ ...rating, dealId: deal.id }))) return;
    setIsSent(true);
    showToast('Thank you for your rating', 'success');
    navigateBack();
  });

  // The member's own rating reaches the listener before this screen has closed.
  const hasSubmitted = formState.isSubmitting || formState.isSubmitted;
  const refusal = hasSubmitted ? null : findRefusal('rate');
  if (refusal) return <StepUnavailable screenTitle="Rating" dealId={deal.id} refusal={refusal} />;

  const footer = (
    <>
      <CommandButton label="Send rating" command={rateDeal} onPress={() => void sendRating()} />
      <Button label="Later" variant="quiet" isCompact onPress={navigateBack} />
    </>
  );
  return (
    <Screen title="Rating" footer={footer}>
      <ReleasedNotice deal={deal} role={role} />
      <View className="items-center gap-3 pt-2">
        <MemberAvatar memberId={otherPartyId} size="large" />
        <Text variant="heading" className="text-center">
          How was your deal with {name}?
        </Text>
        <Controller
          control={control}
          name="stars"
          render={({ field, fieldState }) => (
            <>
              <StarsInput label="Stars" value={field.value} onChange={field.onChange} />
              <FieldMessage error={fieldState.error?.message} />
            </>
          )}
        />
      </View>
      <FormTextField
        control={control}
        name="text"
        label="Your review (optional)"
        hint="It appears on their profile."
        characterLimit={LIMITS.ratingTextLength}
        multiline
      />
      <DiscardChangesGuard hasChanges={formState.dirtyFields.text === true && !isSent} />
    </Screen>
  );
}
