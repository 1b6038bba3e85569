import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ReauthenticateSheet } from '@/components/account/ReauthenticateSheet';
import { CommandButton } from '@/components/commands/CommandButton';
import { DiscardChangesGuard } from '@/components/commands/DiscardChangesGuard';
import { PayoutMethodFields } from '@/components/money/PayoutMethodFields';
import { PayoutMethodRow } from '@/components/money/wallet/PayoutMethodRow';
import { RowGroup, Screen, showToast, Text } from '@/components/ui';
import { useMemberId } from '@/contexts/MemberIdContext';
import { useLiveDocument } from '@/hooks/data/useLiveDocument';
import { usePayoutMethodEditor } from '@/hooks/money/usePayoutMethodEditor';
import { DURATIONS, HOUR_MS } from '@/shared/limits';

const DELAY_NOTE = `For your safety, a change pauses withdrawals for ${DURATIONS.payoutMethodChangeDelay / HOUR_MS} hours.`;

export default function PayoutMethodRoute(): ReactElement {
  const { data: currentMethod } = useLiveDocument('payoutMethods', useMemberId());
  const editor = usePayoutMethodEditor();

  async function saveMethod(): Promise<void> {
    if (!(await editor.saveMethod())) return;
    editor.form.reset();
    showToast('Payout method saved', 'success');
    router.dismissTo('/wallet');
  }

  return (
    <Screen
      title="Payout method"
      footer={
        <CommandButton
          command={editor.command}
          label="Save payout method"
          onPress={() => void saveMethod()}
        />
      }
    >
      {currentMethod && (
        <RowGroup title="Current method" footnote={DELAY_NOTE}>
          <PayoutMethodRow payoutMethod={currentMethod} />
        </RowGroup>
      )}
      <PayoutMethodFields editor={editor} />
      <Text variant="small" tone="secondary">
        We store this encrypted, and show you only a part of it afterwards.
      </Text>
      <ReauthenticateSheet
        isOpen={editor.command.refusal?.code === 'recentSignInRequired'}
        onClose={editor.command.clearRefusal}
        onConfirmed={() => void saveMethod()}
      />
      <DiscardChangesGuard hasChanges={editor.form.formState.dirtyFields.reference === true} />
    </Screen>
  );
}
