import { useRef, useState } from 'react';
import { offerNotifications } from '@/store/attention';
import { draftIn, keepDraft, type DraftContents } from '@/store/chat/drafts';
import { sendMessage } from '@/store/chat/messages';

export interface Draft extends DraftContents {
  failure: unknown;
  edit: (edits: Partial<DraftContents>) => void;
  send: () => void;
}

const BLANK: DraftContents = { text: '', vendorId: null };

/** What is being written in a thread. It outlasts leaving the screen, and a restart. */
export function useDraft(threadId: string, vendorId?: string): Draft {
  const [contents, setContents] = useState<DraftContents>(() => ({
    ...(draftIn(threadId) ?? BLANK),
    ...(vendorId && { vendorId }),
  }));
  const [failure, setFailure] = useState<unknown>(null);
  // Ahead of the next render, so that a double tap finds nothing left to send.
  const latest = useRef(contents);

  function edit(edits: Partial<DraftContents>): void {
    latest.current = { ...latest.current, ...edits };
    setContents(latest.current);
    setFailure(null);
    keepDraft(threadId, latest.current);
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
