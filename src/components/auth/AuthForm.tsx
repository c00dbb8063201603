import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { isProblem } from '@/domain/problem';
import { t } from '@/i18n';
import { useDevice } from '@/store/device';
import { Button } from '../ui/Button';
import { FormScreen, type FormScreenProps } from '../ui/form/FormScreen';
import { Intro } from '../ui/Intro';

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
      <Intro heading={heading} message={message} />
      {children}
    </FormScreen>
  );
}
