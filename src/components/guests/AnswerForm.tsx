import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { answerForm, statusOf } from '@/domain/guests';
import { useZodForm } from '@/hooks/useZodForm';
import { t } from '@/i18n';
import { goBack } from '@/lib/navigation';
import { updateRecord } from '@/store/plan';
import type { Guest } from '@/types/plan';
import { SegmentsField, StepperField } from '../ui/form/ChoiceFields';
import { FormScreen } from '../ui/form/FormScreen';
import { TextField } from '../ui/form/TextFields';

/** For an answer that a guest gave the couple in person. */
export function AnswerForm({ guest }: { guest: Guest }): ReactNode {
  const form = useZodForm(
    answerForm,
    {
      answer: statusOf(guest) === 'declined' ? 'declined' : 'attending',
      partyCount: guest.party_count || 1,
      dietary: guest.dietary ?? '',
    },
    async (answer) => {
      await updateRecord('answer', guest.id, answer);
      goBack(`/guest/${guest.id}`);
    },
  );
  const { control } = form;
  const attending = useWatch({ control, name: 'answer' }) === 'attending';

  return (
    <FormScreen form={form} title={guest.name} offlineMessage={t('shell.offlinePlanning')}>
      <SegmentsField
        control={control}
        name="answer"
        label={t('guests.answer.label')}
        options={[
          { value: 'attending', label: t('guests.statuses.attending') },
          { value: 'declined', label: t('guests.statuses.declined') },
          { value: 'none', label: t('guests.answer.none') },
        ]}
      />
      {attending && (
        <>
          <StepperField
            control={control}
            name="partyCount"
            label={t('guests.answer.party')}
            hint={t('guests.answer.partyHint', { count: guest.allowance })}
            max={guest.allowance}
          />
          <TextField control={control} name="dietary" label={t('rsvp.dietary')} optional />
        </>
      )}
    </FormScreen>
  );
}
