import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AuthForm } from '@/components/auth/AuthForm';
import { EmailField, PasswordField } from '@/components/ui/form/TextFields';
import { signUpForm } from '@/domain/credentials';
import { useZodForm } from '@/hooks/useZodForm';
import { t } from '@/i18n';
import { createAccount } from '@/store/signIn';

export default function SignUpRoute(): ReactNode {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const form = useZodForm(signUpForm, { email, password: '' }, async (credentials) => {
    const next = await createAccount(credentials);
    if (next === 'enterCode')
      router.push({
        pathname: '/enter-code',
        params: { email: credentials.email, purpose: 'confirmation' },
      });
  });

  return (
    <AuthForm
      form={form}
      title={t('auth.signUp.title')}
      heading={t('auth.signUp.heading')}
      message={t('auth.signUp.message')}
      submitLabel={t('auth.signUp.title')}
    >
      <EmailField
        control={form.control}
        name="email"
        label={t('auth.email')}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        hint={t('auth.passwordHint')}
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
    </AuthForm>
  );
}
