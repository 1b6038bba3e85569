import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppleButton } from '@/components/account/AppleButton';
import { LegalNotice } from '@/components/account/signIn/LegalNotice';
import { WelcomeIntro } from '@/components/account/signIn/WelcomeIntro';
import { Button, Logo, Screen } from '@/components/ui';
import { useDependencies } from '@/contexts/DependenciesContext';
import { useAppleAuth } from '@/hooks/account/useAppleAuth';

export default function WelcomeRoute(): ReactElement {
  const { WelcomeFooter } = useDependencies();
  const apple = useAppleAuth();

  const footer = (
    <>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Sign in"
          variant="secondary"
          className="grow"
          onPress={() => router.push('/sign-in')}
        />
        <Button label="Create account" className="grow" onPress={() => router.push('/sign-up')} />
      </View>
      {apple.isAvailable && <AppleButton status={apple.status} onPress={apple.signIn} />}
    </>
  );
  return (
    <Screen header="none" footer={footer}>
      <View className="flex-row flex-wrap items-center justify-between">
        <Logo />
        <Button
          label="How it works"
          variant="quiet"
          isCompact
          className="-mr-3"
          onPress={() => router.push('/help')}
        />
      </View>
      <WelcomeIntro />
      {WelcomeFooter && <WelcomeFooter />}
      {apple.isAvailable && <LegalNotice />}
    </Screen>
  );
}
