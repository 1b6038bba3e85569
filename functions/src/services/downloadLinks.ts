import type { Backend } from '@/functions/src/backend';
import { createToken, hashToken } from '@/functions/src/services/tokens';
import { readDocument } from '@/functions/src/store/read';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { DownloadGrant } from '@/shared/commands/documents';
import { DURATIONS } from '@/shared/limits';

/** Returns a short-lived URL of an HTTP function. The URL is a secret, so its command must set `skipsReceipt`. */
export function createDownloadLink(unit: UnitOfWork, grant: Omit<DownloadGrant, 'id' | 'deleteAt'>): string {
  const token = createToken();
  unit.set('downloadGrants', { ...grant, id: hashToken(token), deleteAt: unit.now + DURATIONS.downloadLink });
  return `${unit.backend.settings.functionsUrl}/${grant.functionName}?token=${token}`;
}

/** Returns the unexpired grant that `token` gives for `functionName`, or null. */
export async function findDownloadGrant(
  backend: Backend,
  functionName: string,
  token: unknown,
): Promise<DownloadGrant | null> {
  if (typeof token !== 'string') return null;
  const grant = await readDocument(backend.firestore, 'downloadGrants', hashToken(token));
  return grant?.functionName === functionName && grant.deleteAt > (await backend.getTime()) ? grant : null;
}
