import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { CommandButton } from '@/components/commands/CommandButton';
import { DealItemHeader } from '@/components/deals/detail/DealItem';
import { WrongCodesNotice } from '@/components/deals/handover/WrongCodesNotice';
import { Card, EmptyState, Notice, QrCode, Screen, Skeleton, SkeletonGroup, Text } from '@/components/ui';
import { type IssuedCode, useHandoverCode } from '@/hooks/deals/useHandoverCode';
import { useNow } from '@/hooks/useNow';
import type { Deal } from '@/shared/deals/documents';
import { areCodesLocked, isCodeVoided } from '@/shared/deals/guards';
import { formatHandoverQr } from '@/shared/deals/handoverQr';
import { MINUTE_MS, SECOND_MS } from '@/shared/limits';

/** Below this window height, the typed code fits on the screen only under a QR of `COMPACT_QR_SIZE`. */
const COMPACT_WINDOW_HEIGHT = 660;
const COMPACT_QR_SIZE = 208;

function formatCountdown(remainingMs: number): string {
  const seconds = Math.floor((remainingMs % MINUTE_MS) / SECOND_MS);
  return `${Math.floor(remainingMs / MINUTE_MS)}:${String(seconds).padStart(2, '0')}`;
}

function HandoverCode({ deal, issuedCode }: { deal: Deal; issuedCode: IssuedCode }): ReactElement {
  const { token, code, expiresAt } = issuedCode;
  const remainingMs = expiresAt - useNow(SECOND_MS);
  const qrSize = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT ? COMPACT_QR_SIZE : undefined;
  if (remainingMs <= 0)
    return <EmptyState icon="time-outline" title="Code expired" message="Refresh to get a new one." />;

  return (
    <View className="items-center gap-1">
      <QrCode value={formatHandoverQr({ dealId: deal.id, token })} label="Handover QR code" size={qrSize} />
      {!areCodesLocked(deal) && !isCodeVoided(deal) && (
        <>
          <Text variant="small" tone="secondary" className="text-center">
            If they cannot scan it, read out this code
          </Text>
          <Text variant="figure">{`${code.slice(0, 3)} ${code.slice(3)}`}</Text>
        </>
      )}
      <Text variant="small" tone="secondary" role="timer">
        Valid for {formatCountdown(remainingMs)}
      </Text>
    </View>
  );
}

export function ShowQrScreen({ deal }: { deal: Deal }): ReactElement {
  const { issuedCode, command, refreshCode } = useHandoverCode(deal.id);
  return (
    <Screen
      title="Show QR"
      footer={
        <CommandButton
          label="Refresh code"
          icon="refresh"
          variant="secondary"
          command={command}
          onPress={refreshCode}
        />
      }
    >
      <Notice
        tone="warning"
        title="Only with the item in your hands"
        message="This pays the traveler and cannot be undone. Check the item first, and never send the code in chat."
      />
      {command.isPending && (
        <SkeletonGroup>
          <Skeleton className="h-72 w-72 self-center rounded-md" />
        </SkeletonGroup>
      )}
      {!command.isPending && issuedCode && <HandoverCode deal={deal} issuedCode={issuedCode} />}
      <WrongCodesNotice deal={deal} />
      <Card>
        <DealItemHeader deal={deal} />
      </Card>
    </Screen>
  );
}
