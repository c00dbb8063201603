import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { isProblem } from '@/domain/problem';
import { useBrowserExitGuard } from '@/hooks/useBrowserExitGuard';
import type { Submission } from '@/hooks/useZodForm';
import { t } from '@/i18n';
import { confirm } from '@/store/feedback';
import { Button } from '../Button';
import { CloseButton } from '../Header';
import { FailureNotice } from '../Notice';
import { Page, Screen, StickyBar, type ScreenProps } from '../Screen';

export interface FormScreenProps extends ScreenProps {
  form: Submission;
  submitLabel?: string;
  /** For forms, such as sign-in, that hold nothing worth asking about. */
  leaveFreely?: boolean;
  /** Goes under the main action. */
  footer?: ReactNode;
}

export function mayDiscard(): Promise<boolean> {
  return confirm({
    title: t('common.discard.title'),
    message: t('common.discard.message'),
    confirmLabel: t('common.discard.confirm'),
    cancelLabel: t('common.discard.cancel'),
    destructive: true,
  });
}

/** Leaving with unsaved work, by any route, asks first. */
export function useDiscardGuard(unsaved: boolean, isFinishing: () => boolean): void {
  const navigation = useNavigation();
  usePreventRemove(unsaved, ({ data }) => {
    // Named as the source, a screen in a nested stack is unknown to the stack that must act.
    const leave = (): void => navigation.dispatch({ source: undefined, ...data.action });
    if (isFinishing()) leave();
    else void mayDiscard().then((yes) => yes && leave());
  });
  useBrowserExitGuard(unsaved, mayDiscard);
}

/** Fields over a sticky action. */
export function FormScreen({
  form,
  submitLabel,
  leaveFreely,
  footer,
  children,
  ...screen
}: FormScreenProps): ReactNode {
  useDiscardGuard(form.dirty && !leaveFreely, form.isFinishing);

  const label = isProblem(form.failure, 'timeout', 'unreachable')
    ? t('common.tryAgain')
    : (submitLabel ?? t('common.save'));
  return (
    <Screen left={leaveFreely ? undefined : <CloseButton />} {...screen}>
      {/* On a wide window it is a card, which keeps the action close to the fields. */}
      <View className="shrink grow overflow-hidden border-line md:my-6 md:w-[600px] md:grow-0 md:self-center md:rounded-card md:border md:bg-surface">
        <Page className="gap-4 md:p-6">{children}</Page>
        <StickyBar className="md:px-6">
          <FailureNotice error={form.failure} />
          <Button label={label} busy={form.busy} onPress={form.submit} />
          {footer}
        </StickyBar>
      </View>
    </Screen>
  );
}
