import { create } from 'zustand';

interface PendingLinkState {
  /** The route that a link asked for before the member had signed in. */
  href: string | null;
  /**
   * False from a sign-in until the signed-out screens are shown again, so that the next member does not land on
   * the previous member's screen. It cannot be component state: the router remounts the layouts on a sign-out.
   */
  isRecording: boolean;
}

export const usePendingLink = create<PendingLinkState>(() => ({ href: null, isRecording: true }));

export function recordPendingLink(href: string): void {
  usePendingLink.setState(({ isRecording }) => ({ href: isRecording ? href : null }));
}
