import { create } from 'zustand';

/** The route that a link asked for before the member had signed in or set up a profile. */
export const usePendingLink = create<{ href: string | null }>(() => ({ href: null }));
