import { useEffect, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, useWindowDimensions, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { twJoin } from 'tailwind-merge';
import { create } from 'zustand';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useEscapeKey } from '@/hooks/useEscapeKey';
import { useIsWide } from '@/hooks/useIsWide';
import { t } from '@/i18n';

const WIDEST = { centre: 400, bottom: 520 };

const useOpenOverlays = create(() => 0);

interface Props {
  label: string;
  /** On a wide window, everything is in the centre. */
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
  useAnnouncement(label);

  const { width } = useWindowDimensions();
  const atBottom = !useIsWide() && place === 'bottom';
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
              width: Math.min(atBottom ? width : width - 48, WIDEST[place]),
              // On iOS, Paper puts limits on an inner view, where they are relative to this one.
              maxHeight: '100%',
              flexShrink: 1,
              alignSelf: 'center',
              borderRadius: 28,
            }}
          >
            <View
              className={twJoin(
                'shrink overflow-hidden border border-line bg-surface',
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
