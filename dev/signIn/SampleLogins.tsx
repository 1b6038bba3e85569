import { signInWithEmailAndPassword } from 'firebase/auth';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip, showToast, Text } from '@/components/ui';
import { DEV_LOGINS, type DevLogin } from '@/dev/logins';
import { getFirebase } from '@/services/firebase';
import { SAMPLE_MEMBERS } from '@/test/samples/members';

async function signInAs({ email, password }: DevLogin): Promise<void> {
  try {
    await signInWithEmailAndPassword(getFirebase().auth, email, password);
  } catch {
    showToast(`Could not sign in as ${email}. Check the output of npm run dev.`, 'danger');
  }
}

function formatLoginLabel({ name, role }: DevLogin): string {
  const [firstName] = SAMPLE_MEMBERS[name].displayName.split(' ');
  return `${firstName} · ${role}`;
}

export function SampleLogins(): ReactElement {
  return (
    <View className="items-center gap-1">
      <Text variant="caption" tone="secondary">
        Or try it as a sample member
      </Text>
      <View className="flex-row flex-wrap justify-center gap-x-2">
        {DEV_LOGINS.map((login) => (
          <Chip key={login.name} label={formatLoginLabel(login)} onPress={() => void signInAs(login)} />
        ))}
      </View>
    </View>
  );
}
