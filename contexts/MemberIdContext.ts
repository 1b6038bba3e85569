import { createContext, use } from 'react';

/** The signed-in member's id, or null. The shell remounts every screen when it changes. */
export const MemberIdContext = createContext<string | null>(null);

export function useMemberId(): string {
  const memberId = use(MemberIdContext);
  if (!memberId) throw new Error('useMemberId() was called outside the signed-in routes');
  return memberId;
}
