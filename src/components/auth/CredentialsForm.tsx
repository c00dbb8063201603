import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { signInForm, signUpForm } from '@/domain/credentials';
import { useZodForm } from '@/hooks/useZodForm';
import { t } from '@/i18n';
import { createAccount, signIn } from '@/store/signIn';
import { EmailField, leadsTo, PasswordField } from '../ui/form/TextFields';
import { AuthForm } from './AuthForm';

const PURPOSES = {
  signIn: { schema: signInForm, send: signIn, autoComplete: 'current-password' },
  signUp: { schema: signUpForm, send: createAccount, autoComplete: 'new-password' },
} as const;

interface Props {
  purpose: keyof typeof PURPOSES;
  /** Other ways in, which can take along the address typed so far. */
  children?: (typedEmail: () => string) => ReactNode;
}

export function CredentialsForm({ purpose, children }: Props): ReactNode {
  const { schema, send, autoComplete } = PURPOSES[purpose];
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const form = useZodForm(schema, { email, password: '' }, async (credentials) => {
    if ((await send(credentials)) === 'enterCode')
      router.push({
        pathname: '/enter-code',
        params: { email: credentials.email, purpose: 'confirmation' },
      });
  });

  return (
    <AuthForm
      form={form}
      title={t(`auth.${purpose}.title`)}
      heading={t(`auth.${purpose}.heading`)}
      message={t(`auth.${purpose}.message`)}
      submitLabel={t(`auth.${purpose}.title`)}
    >
      <EmailField
        control={form.control}
        name="email"
        label={t('auth.email')}
        {...leadsTo(form, 'password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        hint={purpose === 'signUp' ? t('auth.passwordHint') : undefined}
        autoComplete={autoComplete}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      {children?.(() => form.getValues('email'))}
    </AuthForm>
  );
}
