import type { ReactNode } from 'react';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { PasswordField } from '@/components/ui/form/TextFields';
import { Text } from '@/components/ui/Text';
import { passwordForm } from '@/domain/credentials';
import { useZodForm } from '@/hooks/useZodForm';
import { t } from '@/i18n';
import { goBack } from '@/lib/navigation';
import { toast } from '@/store/feedback';
import { setPassword } from '@/store/session';

export default function PasswordRoute(): ReactNode {
  const form = useZodForm(passwordForm, { password: '' }, async ({ password }) => {
    await setPassword(password);
    goBack('/profile');
    toast(t('profile.password.changed'));
  });
  return (
    <FormScreen form={form} title={t('profile.password.title')}>
      <Text tone="muted">{t('profile.password.message')}</Text>
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.newPassword')}
        hint={t('auth.passwordHint')}
        autoFocus
        autoComplete="new-password"
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}
