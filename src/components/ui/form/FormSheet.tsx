import type { ReactNode } from 'react';
import type { Submission } from '@/hooks/useZodForm';
import { Button, type ButtonProps } from '../Button';
import { FailureNotice } from '../Notice';
import { Sheet } from '../Sheet';

interface Props {
  form: Submission;
  title: string;
  submitLabel: string;
  submitLook?: ButtonProps['look'];
  /** Goes under the main action. */
  footer?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** A field or two over their action, on top of the screen that they are about. */
export function FormSheet({
  form,
  title,
  submitLabel,
  submitLook,
  footer,
  onClose,
  children,
}: Props): ReactNode {
  async function leave(): Promise<void> {
    if (!form.dirty || (await form.mayLeave())) onClose();
  }
  return (
    <Sheet title={title} onClose={() => void leave()}>
      {children}
      <FailureNotice error={form.failure} />
      <Button look={submitLook} label={submitLabel} busy={form.busy} onPress={form.submit} />
      {footer}
    </Sheet>
  );
}
