import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { t } from '@/i18n';
import { useFeedback } from '@/store/feedback';
import { usePalette } from '@/theme/ThemeScope';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Tap } from './Tap';
import { Text } from './Text';

// Clear of the tab bar, or of a screen's main action.
const ABOVE_BARS = 76;

/** Draws whatever `confirm`, `offer` and `toast` ask for. */
export function FeedbackHost(): ReactNode {
  const { question, toast } = useFeedback();
  const alternative = question?.alternative;
  const palette = usePalette();
  const keyboardHeight = useKeyboardHeight();
  useAnnouncement(toast?.message);
  return (
    <>
      {question && (
        <Dialog
          title={question.title}
          message={question.message}
          onClose={() => question.answer(false)}
        >
          <Button
            look={question.destructive ? 'danger' : 'primary'}
            label={question.confirmLabel}
            onPress={() => question.answer(true)}
          />
          {alternative && (
            <Button
              look="secondary"
              label={alternative.label}
              onPress={() => {
                question.answer(false);
                alternative.onPress();
              }}
            />
          )}
          <Button
            look="secondary"
            label={question.cancelLabel ?? t('common.cancel')}
            onPress={() => question.answer(false)}
          />
        </Dialog>
      )}
      {toast && (
        <Portal key={toast.id}>
          <Snackbar
            visible
            duration={toast.actionLabel ? 6000 : 4000}
            onDismiss={() => toast.close(false)}
            wrapperStyle={{
              bottom: keyboardHeight + ABOVE_BARS,
              maxWidth: 560,
              alignSelf: 'center',
            }}
            style={{
              backgroundColor: palette.tile,
              borderColor: palette.outline,
              borderWidth: 1,
              borderRadius: 24,
              marginHorizontal: 16,
            }}
          >
            <View className="flex-row items-center gap-3">
              <Text tone="on-tile" className="flex-1">
                {toast.message}
              </Text>
              {!!toast.actionLabel && (
                <Tap onPress={() => toast.close(true)} className="-my-3 items-end">
                  <Text variant="strong" tone="gold">
                    {toast.actionLabel}
                  </Text>
                </Tap>
              )}
            </View>
          </Snackbar>
        </Portal>
      )}
    </>
  );
}
