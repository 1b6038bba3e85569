import path from 'node:path';

import { stackName } from '@/dev/stack/addresses';

/** The Expo project whose entry point hands the stand-ins to the app. */
export const devAppDirectory = path.resolve(__dirname, '..');

/** Holds the stack's generated files. The Functions emulator does not watch inside a dot directory. */
export const stackDirectory = path.join(devAppDirectory, 'dist', stackName);
