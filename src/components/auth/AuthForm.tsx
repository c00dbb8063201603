import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { isProblem } from '@/domain/problem';
import { t } from '@/i18n';
import { useDevice } from '@/store/device';
import { Button } from '../ui/Button';
import { FormScreen, type FormScreenProps } from '../ui/form/FormScreen';
import { Text } from '../ui/Text';

export function ContinueBrowsingButton(): ReactNode {
  const browse = (): void => {
    useDevice.setState({ welcomed: true });
    router.dismissTo('/');
  };
  return <Button look="secondary" label={t('auth.continueBrowsing')} onPress={browse} />;
}

export function AuthForm({
  heading,
  message,
  children,
  ...screen
}: FormScreenProps & { heading: string; message: string }): ReactNode {
  const cannotSignIn = isProblem(screen.form.failure, 'unreachable', 'timeout');
  return (
    <FormScreen leaveFreely footer={cannotSignIn && <ContinueBrowsingButton />} {...screen}>
      <View className="gap-1 py-2">
        <Text variant="title" level={2}>
          {heading}
        </Text>
        <Text tone="muted">{message}</Text>
      </View>
      {children}
    </FormScreen>
  );
}
