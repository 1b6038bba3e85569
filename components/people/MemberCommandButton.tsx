import { type ComponentProps, type ReactElement, useEffect } from 'react';

import { Button, showToast } from '@/components/ui';
import { useCommand } from '@/hooks/commands/useCommand';
import { useMemberCard } from '@/hooks/people/useMemberCard';
import { useIsOffline } from '@/hooks/useIsOffline';
import type { peopleCommands } from '@/shared/people/commands';

export interface MemberCommandButtonProps extends Omit<
  ComponentProps<typeof Button>,
  'onPress' | 'isLoading'
> {
  commandName: Exclude<keyof typeof peopleCommands, 'suggestMembers'>;
  memberId: string;
}

/** Sends a command about one member. A list row has no room for a refusal, so it appears as a toast. */
export function MemberCommandButton({
  commandName,
  memberId,
  isDisabled,
  ...buttonProps
}: MemberCommandButtonProps): ReactElement {
  const { run, isPending, refusal } = useCommand(commandName);
  const { name } = useMemberCard(memberId);
  const isOffline = useIsOffline();

  useEffect(() => {
    if (refusal) showToast(refusal.message, 'danger');
  }, [refusal]);

  return (
    <Button
      isCompact
      {...buttonProps}
      accessibilityLabel={`${buttonProps.label} ${name}`}
      isLoading={isPending}
      isDisabled={isDisabled === true || isOffline}
      onPress={() => void run({ memberId })}
    />
  );
}
