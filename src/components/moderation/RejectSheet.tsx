import type { ReactNode } from 'react';
import { rejectionForm } from '@/domain/listings';
import { useZodForm } from '@/hooks/useZodForm';
import { t } from '@/i18n';
import { FormSheet } from '../ui/form/FormSheet';
import { TextField } from '../ui/form/TextFields';

interface Props {
  onReject: (reason: string) => Promise<void>;
  onClose: () => void;
}

export function RejectSheet({ onReject, onClose }: Props): ReactNode {
  const form = useZodForm(rejectionForm, { reason: '' }, ({ reason }) => onReject(reason));
  return (
    <FormSheet
      form={form}
      title={t('selling.moderation.rejectTitle')}
      submitLabel={t('selling.moderation.confirmReject')}
      submitLook="danger"
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="reason"
        label={t('selling.moderation.reason')}
        hint={t('selling.moderation.reasonHint')}
        multiline
      />
    </FormSheet>
  );
}
