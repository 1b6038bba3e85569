import { AppleAuthenticationButtonStyle, AppleAuthenticationButtonType } from 'expo-apple-authentication';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RefusalNotice } from '@/components/commands/RefusalNotice';
import { joinClasses } from '@/components/ui';
import { dimensions, radii } from '@/constants/theme';
import { useDependencies } from '@/contexts/DependenciesContext';
import type { CommandStatus } from '@/hooks/commands/useCommand';

interface AppleButtonProps {
  status: CommandStatus;
  onPress: () => void;
}

export function AppleButton({ status, onPress }: AppleButtonProps): ReactElement {
  const { Button } = useDependencies().appleSignIn;
  return (
    <View aria-busy={status.isPending} className={joinClasses('gap-2', status.isPending && 'opacity-40')}>
      <RefusalNotice refusal={status.refusal} />
      <Button
        buttonType={AppleAuthenticationButtonType.CONTINUE}
        buttonStyle={AppleAuthenticationButtonStyle.BLACK}
        cornerRadius={radii.sm}
        style={{ width: '100%', height: dimensions.control }}
        onPress={onPress}
      />
    </View>
  );
}
