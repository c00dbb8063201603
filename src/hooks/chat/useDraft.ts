import { useRef, useState } from 'react';
import { keptOffline, queryClient } from '@/lib/queryClient';
import { offerNotifications } from '@/store/attention';
import { sendMessage } from '@/store/chat/outbox';

interface Contents {
  text: string;
  vendorId: string | null;
}

export interface Draft extends Contents {
  failure: unknown;
  edit: (edits: Partial<Contents>) => void;
  send: () => void;
}

const BLANK: Contents = { text: '', vendorId: null };

queryClient.setQueryDefaults(['draft'], keptOffline);

/** What is being written in a thread. It outlasts leaving the screen, and a restart. */
export function useDraft(threadId: string, vendorId?: string): Draft {
  const queryKey = ['draft', threadId];
  const [contents, setContents] = useState<Contents>(() => ({
    ...(queryClient.getQueryData<Contents>(queryKey) ?? BLANK),
    ...(vendorId && { vendorId }),
  }));
  const [failure, setFailure] = useState<unknown>(null);
  // Ahead of the next render, so that a double tap finds nothing left to send.
  const latest = useRef(contents);

  function edit(edits: Partial<Contents>): void {
    latest.current = { ...latest.current, ...edits };
    setContents(latest.current);
    setFailure(null);
    if (latest.current.text) queryClient.setQueryData(queryKey, latest.current);
    else queryClient.removeQueries({ queryKey });
  }

  function send(): void {
    const sent = latest.current;
    if (!sent.text.trim() && !sent.vendorId) return;
    edit(BLANK);
    sendMessage(threadId, sent.text, sent.vendorId).then(offerNotifications, (error: unknown) => {
      edit({ ...sent, text: sent.text + latest.current.text });
      setFailure(error);
    });
  }

  return { ...contents, failure, edit, send };
}
