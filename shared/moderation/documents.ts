export interface Report {
  id: string;
  reporterId: string;
  targetType: 'user' | 'request' | 'offer' | 'deal';
  targetId: string;
  reason: string;
  status: 'open' | 'resolved';
  createdAt: number;
}

export interface ModerationCollections {
  reports: Report;
}
