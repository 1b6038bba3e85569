import type { ReactElement } from 'react';
import { View } from 'react-native';

import { composeEmail, openLegalPage } from '@/components/account/operatorLinks';
import { Button, Text } from '@/components/ui';
import { useDependencies } from '@/contexts/DependenciesContext';

export function LegalNotice(): ReactElement {
  const { termsUrl, privacyPolicyUrl, contactEmail } = useDependencies().settings;
  return (
    <View>
      <Text variant="caption" tone="secondary" className="text-center">
        By joining, you accept our terms and privacy policy.
      </Text>
      <View className="flex-row flex-wrap justify-center">
        <Button label="Terms" variant="quiet" isCompact onPress={() => openLegalPage(termsUrl)} />
        <Button
          label="Privacy policy"
          variant="quiet"
          isCompact
          onPress={() => openLegalPage(privacyPolicyUrl)}
        />
        <Button label="Contact" variant="quiet" isCompact onPress={() => composeEmail(contactEmail)} />
      </View>
    </View>
  );
}
