import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';

import { AppShell } from '@/components/shell/AppShell';
import type { AppDependencies } from '@/contexts/DependenciesContext';
import { devAppSettings } from '@/dev/appSettings';
import { SampleLogins } from '@/dev/signIn/SampleLogins';
import { tabSignInStorage } from '@/dev/signIn/tabSignInStorage';
import { host, origins, ports } from '@/dev/stack/addresses';
import { appleSignInStandIn } from '@/dev/standIns/apple';
import { appNotifier } from '@/dev/standIns/notifier/appNotifier';
import { connectFirebase } from '@/services/firebase';

const { auth, firestore } = connectFirebase(devAppSettings, tabSignInStorage);
connectAuthEmulator(auth, origins.auth, { disableWarnings: true });
connectFirestoreEmulator(firestore, host, ports.firestore);

const dependencies: AppDependencies = {
  settings: devAppSettings,
  appleSignIn: appleSignInStandIn,
  notifier: appNotifier,
  WelcomeFooter: SampleLogins,
};
registerRootComponent(() => <AppShell dependencies={dependencies} />);
