import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppShell } from '@/components/shell/AppShell';
import { readAppSettings } from '@/config/settings';
import { nativeAppleSignIn } from '@/services/account/appleSignIn';
import { connectFirebase } from '@/services/firebase';
import { signInStorage } from '@/services/storage/signInStorage';

const settings = readAppSettings();
connectFirebase(settings, signInStorage);

const dependencies = { settings, appleSignIn: nativeAppleSignIn };
registerRootComponent(() => <AppShell dependencies={dependencies} />);
