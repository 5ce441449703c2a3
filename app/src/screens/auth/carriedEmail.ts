import { create } from 'zustand';

/** The address typed at Sign in, for the reset that follows. As a route parameter it would stay in a browser's history. */
export const useCarriedEmail = create<{ email: string }>(() => ({ email: '' }));
