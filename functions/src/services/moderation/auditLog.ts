import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { AuditEntry } from '@/shared/moderation/documents';

/** Logs a moderator's action in the transaction that applies it. */
export function writeAuditEntry(unit: UnitOfWork, entry: Omit<AuditEntry, 'id' | 'createdAt'>): void {
  unit.set('auditEntries', { ...entry, id: unit.createId(), createdAt: unit.now });
}
