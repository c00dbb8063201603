import { create } from 'zustand';

interface Attention {
  /** The thread on screen, which needs no banner. */
  readingThread: string | null;
  /** Something has just happened that the user will want to hear back about. */
  worthAsking: boolean;
}

export const useAttention = create<Attention>(() => ({ readingThread: null, worthAsking: false }));

/** Call at any moment that notifications start to matter. The user is asked at the first only. */
export function offerNotifications(): void {
  useAttention.setState({ worthAsking: true });
}
