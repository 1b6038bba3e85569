import type { HandlerTable } from '@/functions/src/commands/handler';
import { saveProfile } from '@/functions/src/services/account/saveProfile';
import type { accountCommands } from '@/shared/account/commands';

export const accountHandlers: HandlerTable<typeof accountCommands> = { saveProfile };
