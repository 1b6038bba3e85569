import { isDeepStrictEqual } from 'node:util';

import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { EmptyResult } from '@/shared/commands/definition';
import { OPERATOR_SETTINGS_ID } from '@/shared/money/documents';

/** Copies the deployed settings to the document that the app reads and caches. */
export async function publishOperatorSettings(unit: UnitOfWork): Promise<EmptyResult> {
  const settings = unit.backend.settings.operator;
  const published = await unit.get('operatorSettings', OPERATOR_SETTINGS_ID);
  if (!isDeepStrictEqual(published?.settings, settings))
    unit.set('operatorSettings', { id: OPERATOR_SETTINGS_ID, settings });
  return {};
}
