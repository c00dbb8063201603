import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AuthForm } from '@/components/auth/AuthForm';
import { CodeField } from '@/components/auth/CodeField';
import { codeForm } from '@/domain/credentials';
import { useZodForm } from '@/hooks/useZodForm';
import { t } from '@/i18n';
import { signInWithCode } from '@/store/signIn';

export default function EnterCodeRoute(): ReactNode {
  const { email, purpose } = useLocalSearchParams<{ email: string; purpose?: string }>();
  const form = useZodForm(codeForm, { code: '' }, ({ code }) => signInWithCode(email, code));
  if (!email) return <Redirect href="/ask-code" />;
  return (
    <AuthForm
      form={form}
      title={t('auth.enterCode.title')}
      heading={t('auth.enterCode.heading')}
      message={t('auth.enterCode.message', { email })}
      submitLabel={t('auth.enterCode.action')}
    >
      <CodeField
        control={form.control}
        name="code"
        email={email}
        purpose={purpose === 'confirmation' ? purpose : 'signIn'}
        onSubmitEditing={form.submit}
      />
    </AuthForm>
  );
}
