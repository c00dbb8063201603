import { Redirect, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { AuthForm } from '@/components/auth/AuthForm';
import { CodeField } from '@/components/auth/CodeField';
import { leadsTo, PasswordField } from '@/components/ui/form/TextFields';
import { recoveryForm } from '@/domain/credentials';
import { useZodForm } from '@/hooks/useZodForm';
import { t } from '@/i18n';
import { abandonRecovery, recoverAccount } from '@/store/signIn';

export default function RecoverRoute(): ReactNode {
  const { email } = useLocalSearchParams<{ email: string }>();
  const form = useZodForm(recoveryForm, { code: '', password: '' }, ({ code, password }) =>
    recoverAccount({ email, password }, code),
  );
  useEffect(() => abandonRecovery, []);

  if (!email) return <Redirect href="/ask-code?purpose=recovery" />;
  return (
    <AuthForm
      form={form}
      title={t('auth.recover.title')}
      heading={t('auth.enterCode.heading')}
      message={t('auth.enterCode.message', { email })}
      submitLabel={t('auth.recover.action')}
    >
      <CodeField
        control={form.control}
        name="code"
        email={email}
        purpose="recovery"
        {...leadsTo(form, 'password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.newPassword')}
        hint={t('auth.passwordHint')}
        autoComplete="new-password"
        onSubmitEditing={form.submit}
      />
    </AuthForm>
  );
}
