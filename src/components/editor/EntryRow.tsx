import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '@/i18n';
import type { EditorKind, Entry } from '@/types/editor';
import { Photo } from '../ui/Photo';
import { Tag } from '../ui/Tag';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { EDITORS } from './kinds';

interface Props<Kind extends EditorKind> {
  kind: Kind;
  entry: Entry<Kind>;
  onPress?: () => void;
  /** A control of its own, beside the row's. */
  children?: ReactNode;
}

export function EntryRow<Kind extends EditorKind>({
  kind,
  entry,
  onPress,
  children,
}: Props<Kind>): ReactNode {
  const { scene, caption, obstacle } = EDITORS[kind];
  const status = entry.published ? obstacle?.(entry.facts) : t('editor.status.unpublished');
  const Box = onPress ? Tap : View;
  return (
    <View className="flex-row items-center pr-1.5">
      <Box onPress={onPress} className="flex-1 flex-row items-center gap-3 py-2.5 pl-2.5">
        <Photo
          bucket="catalogue"
          path={entry.photo}
          fallback={scene}
          className="h-16 w-16 rounded-xl"
        />
        <View className="flex-1 gap-0.5">
          <Text variant="strong" numberOfLines={2}>
            {entry.title}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <Text variant="caption" className="shrink">
              {caption(entry.facts)}
            </Text>
            {!!status && <Tag tint={entry.published ? 'neutral' : 'warning'} label={status} />}
          </View>
        </View>
      </Box>
      {children}
    </View>
  );
}
