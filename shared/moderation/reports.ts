import type { ListingKind } from '../listings/documents';
import type { ReportCategory, ReportTargetType } from './documents';

export const REPORT_TARGET_NOUNS: Record<ReportTargetType, string> = {
  user: 'member',
  request: 'request',
  offer: 'item',
  deal: 'deal',
};

export const REPORT_CATEGORY_LABELS: Record<ReportCategory, string> = {
  scam: 'Scam or fraud',
  outsideEscrow: 'Asks to pay outside Valisa',
  prohibited: 'Prohibited or counterfeit goods',
  abuse: 'Harassment or offensive content',
  impersonation: 'Pretends to be someone else',
  spam: 'Spam',
  other: 'Something else',
};

const LISTING_CATEGORIES: ReportCategory[] = ['prohibited', 'scam', 'abuse', 'spam', 'other'];

/** The categories that the report sheet offers for each type of target. */
export const REPORT_CATEGORIES_BY_TARGET: Record<ReportTargetType, ReportCategory[]> = {
  user: ['scam', 'abuse', 'impersonation', 'spam', 'other'],
  request: LISTING_CATEGORIES,
  offer: LISTING_CATEGORIES,
  deal: ['outsideEscrow', 'scam', 'prohibited', 'abuse', 'other'],
};

export function getReportId(caseId: string, reporterId: string): string {
  return `${caseId}_${reporterId}`;
}

export function isListingTarget(targetType: ReportTargetType): targetType is ListingKind {
  return targetType === 'request' || targetType === 'offer';
}
