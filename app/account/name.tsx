import type { ReactNode } from 'react';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { TextField } from '@/components/ui/form/TextFields';
import { displayNameForm } from '@/domain/credentials';
import { useProfile } from '@/hooks/usePlanRows';
import { useZodForm } from '@/hooks/useZodForm';
import { t } from '@/i18n';
import { goBack } from '@/lib/navigation';
import { updateRecord } from '@/store/plan';

export default function DisplayNameRoute(): ReactNode {
  const { id = '', display_name } = useProfile() ?? {};
  const form = useZodForm(displayNameForm, { display_name: display_name ?? '' }, async (fields) => {
    await updateRecord('profile', id, fields);
    goBack('/profile');
  });
  return (
    <FormScreen
      form={form}
      title={t('profile.name.title')}
      offlineMessage={t('shell.offlinePlanning')}
    >
      <TextField
        control={form.control}
        name="display_name"
        label={t('profile.name.title')}
        hint={t('profile.name.hint')}
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}
