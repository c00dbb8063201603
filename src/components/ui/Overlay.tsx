import { useEffect, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, useWindowDimensions, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { twJoin } from 'tailwind-merge';
import { create } from 'zustand';
import { useEscapeKey } from '@/hooks/useEscapeKey';
import { t } from '@/i18n';

const useOpenOverlays = create(() => 0);

interface Props {
  label: string;
  place: 'centre' | 'bottom';
  /** Left out, the overlay cannot be dismissed. */
  onClose?: () => void;
  children: ReactNode;
}

/** The ground of dialogs and sheets. It is open for as long as it is drawn. */
export function Overlay({ label, place, onClose, children }: Props): ReactNode {
  useEffect(() => {
    Keyboard.dismiss();
    useOpenOverlays.setState((open) => open + 1);
    return () => useOpenOverlays.setState((open) => open - 1);
  }, []);

  useEscapeKey(onClose);

  const { width } = useWindowDimensions();
  const atBottom = place === 'bottom';
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View role="dialog" aria-modal aria-label={label} className="flex-1">
          <Modal
            visible
            dismissable={!!onClose}
            onDismiss={onClose}
            overlayAccessibilityLabel={t('common.dismiss')}
            style={
              atBottom
                ? { justifyContent: 'flex-end', marginBottom: 0, paddingTop: 48 }
                : { paddingVertical: 24 }
            }
            contentContainerStyle={{
              width: atBottom ? Math.min(width, 560) : Math.min(width - 48, 400),
              // On iOS, Paper puts limits on an inner view, where they are relative to this one.
              maxHeight: '100%',
              flexShrink: 1,
              alignSelf: 'center',
              borderRadius: 28,
            }}
          >
            <View
              className={twJoin(
                'shrink border border-line bg-surface',
                atBottom ? 'rounded-t-sheet border-b-0' : 'rounded-sheet',
              )}
            >
              {children}
            </View>
          </Modal>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

/** Puts the app out of reach of screen readers and the Tab key while an overlay covers it. */
export function BehindOverlays({ children }: { children: ReactNode }): ReactNode {
  const covered = useOpenOverlays() > 0;
  return (
    <View collapsable={false} className="flex-1" aria-hidden={covered} {...{ inert: covered }}>
      {children}
    </View>
  );
}
