import type { HandlerTable } from '@/functions/src/commands/handler';
import { saveProfile, setVisibility } from '@/functions/src/services/account/profile';
import type { accountCommands } from '@/shared/account/commands';

export const accountHandlers: HandlerTable<typeof accountCommands> = { saveProfile, setVisibility };
