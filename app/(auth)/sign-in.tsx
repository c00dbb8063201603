import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AuthForm } from '@/components/auth/AuthForm';
import { Button, TextButton } from '@/components/ui/Button';
import { EmailField, PasswordField } from '@/components/ui/form/TextFields';
import { Text } from '@/components/ui/Text';
import { signInForm } from '@/domain/credentials';
import { useZodForm } from '@/hooks/useZodForm';
import { t } from '@/i18n';
import { signIn } from '@/store/signIn';

export default function SignInRoute(): ReactNode {
  const form = useZodForm(signInForm, { email: '', password: '' }, async (credentials) => {
    const next = await signIn(credentials);
    if (next === 'enterCode')
      router.push({
        pathname: '/enter-code',
        params: { email: credentials.email, purpose: 'confirmation' },
      });
  });
  const open = (pathname: string, purpose?: string): void =>
    router.push({ pathname, params: { email: form.getValues('email'), purpose } });

  return (
    <AuthForm
      form={form}
      title={t('auth.signIn.title')}
      heading={t('auth.signIn.heading')}
      message={t('auth.signIn.message')}
      submitLabel={t('auth.signIn.title')}
    >
      <EmailField
        control={form.control}
        name="email"
        label={t('auth.email')}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <View>
        <PasswordField
          control={form.control}
          name="password"
          label={t('auth.password')}
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={form.submit}
        />
        <TextButton
          label={t('auth.signIn.forgot')}
          onPress={() => open('/ask-code', 'recovery')}
          className="self-end"
        />
      </View>
      <Button
        look="secondary"
        icon={Mail}
        label={t('auth.signIn.useCode')}
        onPress={() => open('/ask-code')}
      />
      <View className="flex-row flex-wrap items-center justify-center gap-x-2">
        <Text variant="caption">{t('auth.signIn.newHere')}</Text>
        <TextButton label={t('auth.signIn.createAccount')} onPress={() => open('/sign-up')} />
      </View>
    </AuthForm>
  );
}
