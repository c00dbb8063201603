import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AuthForm } from '@/components/auth/AuthForm';
import { EmailField } from '@/components/ui/form/TextFields';
import { emailForm } from '@/domain/credentials';
import { useZodForm } from '@/hooks/useZodForm';
import { t } from '@/i18n';
import { emailCode } from '@/store/signIn';

export default function AskCodeRoute(): ReactNode {
  const params = useLocalSearchParams<{ email?: string; purpose?: string }>();
  const purpose = params.purpose === 'recovery' ? 'recovery' : 'signIn';
  const form = useZodForm(emailForm, { email: params.email ?? '' }, async ({ email }) => {
    await emailCode(email, purpose);
    router.push({
      pathname: purpose === 'recovery' ? '/recover' : '/enter-code',
      params: { email },
    });
  });

  return (
    <AuthForm
      form={form}
      title={t(`auth.askCode.${purpose}.title`)}
      heading={t(`auth.askCode.${purpose}.heading`)}
      message={t(`auth.askCode.${purpose}.message`)}
      submitLabel={t('auth.askCode.action')}
    >
      <EmailField
        control={form.control}
        name="email"
        label={t('auth.email')}
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
    </AuthForm>
  );
}
