import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState, type ReactNode } from 'react';
import type { ListKind } from '@/domain/lists/kind';
import { groupDigits } from '@/domain/money';
import { useListImport } from '@/hooks/lists/useListImport';
import { useBackButton } from '@/hooks/useBackButton';
import { useExitGuard } from '@/hooks/useExitGuard';
import { t } from '@/i18n';
import { Button } from '../ui/Button';
import { FieldFrame } from '../ui/form/FieldFrame';
import { CloseButton } from '../ui/Header';
import { IconButton } from '../ui/IconButton';
import { Input } from '../ui/Input';
import { Intro } from '../ui/Intro';
import { FailureNotice } from '../ui/Notice';
import { Page, Screen, StickyBar } from '../ui/Screen';
import { Text } from '../ui/Text';
import { counted } from './labels';
import { ListPreview, type PreviewProps } from './ListPreview';

interface Props<Row> extends Omit<PreviewProps<Row>, 'preview' | 'fields'> {
  kind: ListKind<Row>;
  /** Saves the rows that are already there too. */
  updates?: boolean;
  /** How many more rows there is room for. */
  room?: number;
  offlineMessage?: string;
  progress?: ReactNode;
  /** Stores the rows, then leaves. */
  save: (rows: Row[]) => Promise<void>;
}

/** Takes a file or a paste, shows how it was read, and saves what the user agrees to. */
export function ImportScreen<Row>({
  kind,
  updates,
  room = Infinity,
  offlineMessage,
  progress,
  save,
  ...look
}: Props<Row>): ReactNode {
  const { subject } = look;
  const [pasted, setPasted] = useState('');
  const { preview, ...list } = useListImport(kind);
  useExitGuard(pasted !== '' || preview !== null, list.mayLeave);
  useBackButton(preview !== null, list.startOver);

  if (!preview) {
    return (
      <Screen
        title={t(`lists.${subject}.title`)}
        left={<CloseButton />}
        offlineMessage={offlineMessage}
      >
        <Page className="gap-4">
          <Intro heading={t(`lists.${subject}.heading`)} message={t(`lists.${subject}.message`)} />
          <Button
            look="secondary"
            icon={FileUp}
            label={t('lists.chooseFile')}
            onPress={list.readFile}
          />
          <FieldFrame
            label={t('lists.paste')}
            hint={t('lists.limits', {
              rows: groupDigits(kind.maxRows),
              megabytes: kind.maxMegabytes,
            })}
          >
            <Input
              multiline
              label={t('lists.paste')}
              placeholder={t(`lists.${subject}.example`)}
              value={pasted}
              onChangeText={setPasted}
              autoCorrect={false}
              className="h-52"
            />
          </FieldFrame>
        </Page>
        <StickyBar>
          <FailureNotice error={list.failure} />
          <Button label={t('lists.preview')} onPress={() => list.readPasted(pasted)} />
        </StickyBar>
      </Screen>
    );
  }

  const chosen = preview.rows
    .filter(({ key, known }) => (known ? updates : !preview.unticked[key]))
    .map(({ row }) => row);
  const overflows = chosen.length > room;
  return (
    <Screen
      // Makes its button a new control, which a double tap on the last one can't press.
      key="preview"
      title={t('lists.previewTitle')}
      left={<IconButton icon={ArrowLeft} label={t('common.back')} onPress={list.startOver} />}
      offlineMessage={offlineMessage}
    >
      <ListPreview preview={preview} fields={kind.fields} {...look} />
      <StickyBar>
        {progress}
        <FailureNotice
          error={overflows && !list.busy ? `list_no_room:${groupDigits(room)}` : list.failure}
        />
        {preview.problems.length > 0 && (
          <Text variant="caption" tone="warning" className="text-center">
            {t('lists.leftOut', counted(preview.problems.length))}
          </Text>
        )}
        <Button
          label={
            chosen.length
              ? t(`lists.${subject}.add`, counted(chosen.length))
              : t('lists.nothingToAdd')
          }
          busy={list.busy}
          disabled={chosen.length === 0 || overflows}
          onPress={() => void list.finishWith(() => save(chosen))}
        />
      </StickyBar>
    </Screen>
  );
}
