import type { HandlerTable } from '@/functions/src/commands/handler';
import { createDataExport } from '@/functions/src/services/account/dataExport';
import { checkAccountDeletion, deleteAccount } from '@/functions/src/services/account/deleteAccount';
import { saveProfile, setVisibility } from '@/functions/src/services/account/profile';
import type { accountCommands } from '@/shared/account/commands';

export const accountHandlers: HandlerTable<typeof accountCommands> = {
  saveProfile,
  setVisibility,
  createDataExport,
  checkAccountDeletion,
  deleteAccount,
};
