import { createContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { isProblem } from '@/domain/problem';
import { useExitGuard } from '@/hooks/useExitGuard';
import type { Submission } from '@/hooks/useZodForm';
import { t } from '@/i18n';
import { Button } from '../Button';
import { CloseButton } from '../Header';
import { FailureNotice } from '../Notice';
import { Page, Screen, StickyBar, type ScreenProps } from '../Screen';
import { Text } from '../Text';

/** Tells fields that their form's save is on the way. */
export const FormIsSaving = createContext(false);

export interface FormScreenProps extends ScreenProps {
  form: Submission;
  submitLabel?: string;
  /** For forms, such as sign-in, that hold nothing worth asking about. */
  leaveFreely?: boolean;
  /** Goes under the main action. */
  footer?: ReactNode;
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
  useExitGuard(form.dirty && !leaveFreely, form.mayLeave);

  const label = isProblem(form.failure, 'timeout', 'unreachable')
    ? t('common.tryAgain')
    : (submitLabel ?? t('common.save'));
  return (
    <Screen left={leaveFreely ? undefined : <CloseButton />} {...screen}>
      {/* On a wide window it is a card, which keeps the action close to the fields. */}
      <View className="shrink grow overflow-hidden border-line md:my-6 md:w-[600px] md:grow-0 md:self-center md:rounded-card md:border md:bg-surface">
        <Page className="gap-4 md:p-6">
          <FormIsSaving value={form.busy}>{children}</FormIsSaving>
        </Page>
        <StickyBar className="md:px-6">
          <FailureNotice error={form.failure} />
          {/* The field's own error may be scrolled out of sight. */}
          {form.faulty && !form.failure && (
            <Text
              variant="caption"
              tone="danger"
              maxFontSizeMultiplier={1.4}
              className="text-center"
            >
              {t('common.checkFields')}
            </Text>
          )}
          <Button label={label} busy={form.busy} onPress={form.submit} />
          {footer}
        </StickyBar>
      </View>
    </Screen>
  );
}
