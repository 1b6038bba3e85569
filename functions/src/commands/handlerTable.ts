import type { CommandHandler } from '@/functions/src/commands/handler';
import { accountHandlers } from '@/functions/src/services/account/handlers';
import { chatHandlers } from '@/functions/src/services/chat/handlers';
import { dealHandlers } from '@/functions/src/services/deals/handlers';
import { listingHandlers } from '@/functions/src/services/listings/handlers';
import { moderationHandlers } from '@/functions/src/services/moderation/handlers';
import { moneyHandlers } from '@/functions/src/services/money/handlers';
import { peopleHandlers } from '@/functions/src/services/people/handlers';
import { photoHandlers } from '@/functions/src/services/photos/handlers';
import { tripHandlers } from '@/functions/src/services/trips/handlers';
import type { CommandName } from '@/shared/commands/table';

export const HANDLERS: { [Name in CommandName]: CommandHandler<Name> } = {
  ...accountHandlers,
  ...chatHandlers,
  ...dealHandlers,
  ...listingHandlers,
  ...moderationHandlers,
  ...moneyHandlers,
  ...peopleHandlers,
  ...photoHandlers,
  ...tripHandlers,
};
