import { router } from 'expo-router';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { t } from '@/i18n';
import { deleteWithPhotos, setPublished } from '@/store/editing';
import { attempt, confirm, toast } from '@/store/feedback';
import type { EditorKind, Entry } from '@/types/editor';
import { ActionSheet } from '../ui/ActionSheet';
import { EDITORS } from './kinds';

export function mayDelete(kind: EditorKind, title: string): Promise<boolean> {
  return confirm({
    title: t('editor.deleteTitle', { title }),
    message: t(`editor.kinds.${kind}.deleting`),
    confirmLabel: t('common.delete'),
    destructive: true,
  });
}

interface Props {
  kind: EditorKind;
  entry: Entry;
  onClose: () => void;
}

export function EntryMenu({ kind, entry: { id, title, published }, onClose }: Props): ReactNode {
  const step = published ? 'unpublish' : 'publish';
  async function toggle(): Promise<void> {
    await setPublished(kind, id, !published);
    toast(t(`editor.done.${step}`));
  }
  async function remove(): Promise<void> {
    if (!(await mayDelete(kind, title))) return;
    await deleteWithPhotos(kind, id);
    toast(t('editor.done.delete'));
  }
  const view = {
    title: t('editor.view'),
    icon: ArrowUpRight,
    onPress: () => router.push(EDITORS[kind].page(id)),
  };
  return (
    <ActionSheet
      title={title}
      onClose={onClose}
      actions={[
        ...(published ? [view] : []),
        {
          title: t(`editor.steps.${step}`),
          icon: published ? EyeOff : Eye,
          onPress: () => attempt(toggle()),
        },
        {
          title: t('common.delete'),
          icon: Trash,
          tint: 'danger',
          onPress: () => attempt(remove()),
        },
      ]}
    />
  );
}
