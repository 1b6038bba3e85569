import type { SampleMemberName } from '@/test/samples/members';

export interface DevLogin {
  name: SampleMemberName;
  role: string;
  email: string;
  password: string;
}

export const DEV_LOGINS: DevLogin[] = [
  { name: 'lucia', role: 'buyer', email: 'lucia@example.com', password: 'valisa-lucia' },
  { name: 'kenji', role: 'traveler', email: 'kenji@example.com', password: 'valisa-kenji' },
  { name: 'amara', role: 'traveler', email: 'amara@example.com', password: 'valisa-amara' },
  { name: 'jonas', role: 'buyer', email: 'jonas@example.com', password: 'valisa-jonas' },
  { name: 'noor', role: 'moderator', email: 'noor@example.com', password: 'valisa-noor' },
];
