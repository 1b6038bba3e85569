import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CommandButton } from '@/components/commands/CommandButton';
import { Card, Tag, Text } from '@/components/ui';
import { useEmailVerification } from '@/hooks/account/useEmailVerification';

export function CurrentEmailCard({
  email,
  isVerified,
}: {
  email: string;
  isVerified: boolean;
}): ReactElement {
  const { status, isLinkSent, sendLink } = useEmailVerification();
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="bodyStrong" selectable className="max-w-full">
          {email}
        </Text>
        {isVerified ? (
          <Tag label="Verified" tone="success" icon="checkmark" />
        ) : (
          <Tag label="Not verified" tone="warning" />
        )}
      </View>
      {!isVerified && (
        <>
          <Text variant="small" tone="secondary" aria-live="polite">
            {isLinkSent
              ? 'The link is on its way. Open it, then come back here.'
              : 'Verify it, so that you can always get back into your account.'}
          </Text>
          <CommandButton
            command={status}
            label={isLinkSent ? 'Send it again' : 'Send a verification link'}
            variant="secondary"
            isCompact
            onPress={sendLink}
          />
        </>
      )}
    </Card>
  );
}
