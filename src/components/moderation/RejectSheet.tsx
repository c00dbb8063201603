import type { ReactNode } from 'react';
import { rejectionForm } from '@/domain/listings';
import { useZodForm } from '@/hooks/useZodForm';
import { t } from '@/i18n';
import { Button } from '../ui/Button';
import { mayDiscard } from '../ui/form/FormScreen';
import { TextField } from '../ui/form/TextFields';
import { FailureNotice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';

interface Props {
  onReject: (reason: string) => Promise<void>;
  onClose: () => void;
}

export function RejectSheet({ onReject, onClose }: Props): ReactNode {
  const form = useZodForm(rejectionForm, { reason: '' }, ({ reason }) => onReject(reason));
  async function leave(): Promise<void> {
    if (!form.dirty || (await mayDiscard())) onClose();
  }
  return (
    <Sheet title={t('selling.moderation.rejectTitle')} onClose={() => void leave()}>
      <TextField
        control={form.control}
        name="reason"
        label={t('selling.moderation.reason')}
        hint={t('selling.moderation.reasonHint')}
        multiline
      />
      <FailureNotice error={form.failure} />
      <Button
        look="danger"
        label={t('selling.moderation.confirmReject')}
        busy={form.busy}
        onPress={form.submit}
      />
    </Sheet>
  );
}
