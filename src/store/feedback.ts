import { create } from 'zustand';
import { describeError } from '@/i18n';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** A third way out, which declines the question and does this instead. */
  alternative?: { label: string; onPress: () => void } | false;
  destructive?: boolean;
  /** Once this ends, the question is withdrawn as if declined. */
  until?: Promise<unknown>;
}

interface Feedback {
  question: (Question & { answer: (confirmed: boolean) => void }) | null;
  toast: {
    id: number;
    message: string;
    actionLabel?: string;
    close: (acted: boolean) => void;
  } | null;
}

export const useFeedback = create<Feedback>(() => ({ question: null, toast: null }));

/** Asks in the app's one dialog. */
export function confirm(question: Question): Promise<boolean> {
  useFeedback.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (confirmed: boolean): void => {
      useFeedback.setState({ question: null });
      resolve(confirmed);
    };
    useFeedback.setState({ question: { ...question, answer } });
    void question.until?.then(() => {
      if (useFeedback.getState().question?.answer === answer) answer(false);
    });
  });
}

let toastCount = 0;

/** Shows the app's one snackbar, and tells whether its action was pressed before it went. */
export function offer(message: string, actionLabel?: string): Promise<boolean> {
  dismissToast();
  return new Promise((resolve) => {
    const id = ++toastCount;
    const close = (acted: boolean): void => {
      if (useFeedback.getState().toast?.id === id) useFeedback.setState({ toast: null });
      resolve(acted);
    };
    useFeedback.setState({ toast: { id, message, actionLabel, close } });
  });
}

export function dismissToast(): void {
  useFeedback.getState().toast?.close(false);
}

export function toast(message: string): void {
  void offer(message);
}

/** Starts work that no form is waiting on, and says so if it fails. */
export function attempt(work: Promise<unknown>): void {
  work.catch((error: unknown) => toast(describeError(error)));
}
