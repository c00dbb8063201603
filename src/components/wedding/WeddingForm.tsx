import type { ReactNode } from 'react';
import { weddingForm } from '@/domain/wedding';
import { useZodForm } from '@/hooks/useZodForm';
import { t } from '@/i18n';
import { goBack } from '@/lib/navigation';
import { attempt } from '@/store/feedback';
import { offerToSendAgain, saveWedding } from '@/store/wedding';
import type { Wedding } from '@/types/plan';
import { FormScreen } from '../ui/form/FormScreen';
import { InvitationFields, WeddingBasics, weddingInputOf } from './WeddingFields';

export function WeddingForm({ wedding }: { wedding: Wedding }): ReactNode {
  const form = useZodForm(weddingForm, weddingInputOf(wedding), async (details) => {
    await saveWedding(wedding, details);
    goBack();
    attempt(offerToSendAgain(wedding, details));
  });
  return (
    <FormScreen
      form={form}
      title={t('wedding.details')}
      offlineMessage={t('shell.offlinePlanning')}
    >
      <WeddingBasics control={form.control} />
      <InvitationFields control={form.control} />
    </FormScreen>
  );
}
