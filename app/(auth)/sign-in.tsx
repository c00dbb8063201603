import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CredentialsForm } from '@/components/auth/CredentialsForm';
import { Button, TextButton } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { t } from '@/i18n';

function OtherWaysIn({ typedEmail }: { typedEmail: () => string }): ReactNode {
  const open = (pathname: string, purpose?: string): void =>
    router.push({ pathname, params: { email: typedEmail(), purpose } });

  return (
    <>
      <TextButton
        label={t('auth.signIn.forgot')}
        onPress={() => open('/ask-code', 'recovery')}
        className="-mt-4 self-end"
      />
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
    </>
  );
}

export default function SignInRoute(): ReactNode {
  return (
    <CredentialsForm purpose="signIn">
      {(typedEmail) => <OtherWaysIn typedEmail={typedEmail} />}
    </CredentialsForm>
  );
}
