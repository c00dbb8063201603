import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { oneLine } from '@/domain/lists/cells';
import { isNameField, type Line, type ListField } from '@/domain/lists/kind';
import type { ReadRow } from '@/domain/lists/reader';
import { dotted } from '@/domain/text';
import type { Preview } from '@/hooks/lists/useListImport';
import { useIsWide } from '@/hooks/useIsWide';
import { describeError, t } from '@/i18n';
import { CardSlice } from '../ui/Card';
import { CheckCircle } from '../ui/CheckCircle';
import { Chip, ChipRow } from '../ui/Chip';
import { List } from '../ui/List';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { GroupLabel } from '../ui/Section';
import { Text } from '../ui/Text';
import { ColumnChoice } from './ColumnChoice';
import { counted } from './labels';

const GROUPS = ['fresh', 'problems', 'known', 'skipped'] as const;
const QUOTED_LENGTH = 200;

type Group = (typeof GROUPS)[number];
type UnreadLine = Line & { code?: string };

export interface PreviewProps<Listed> {
  subject: 'guests' | 'vendors';
  preview: Preview<Listed>;
  fields: readonly ListField[];
  describe: (row: Listed) => { title: string; caption: string };
  /** What else to ask about this kind of list. */
  choices: (preview: Preview<Listed>) => ReactNode;
}

function Unread({ line, cells, code }: UnreadLine): ReactNode {
  return (
    <View className="gap-0.5 px-3.5 py-3">
      <Text variant="strong" numberOfLines={2}>
        {t('lists.row', { line, cells: oneLine(dotted(...cells).slice(0, QUOTED_LENGTH)) })}
      </Text>
      {!!code && (
        <Text variant="caption" tone="danger">
          {describeError(code)}
        </Text>
      )}
    </View>
  );
}

/** They wrap on a wide window, where a mouse could not scroll them sideways. */
function Columns({ children }: { children: ReactNode }): ReactNode {
  return useIsWide() ? (
    <View className="flex-row flex-wrap gap-2">{children}</View>
  ) : (
    <ChipRow>{children}</ChipRow>
  );
}

export function ListPreview<Listed>({
  subject,
  preview,
  fields,
  describe,
  choices,
}: PreviewProps<Listed>): ReactNode {
  const { columns, rows, problems, skipped } = preview;
  const [wanted, setWanted] = useState<Group>('fresh');
  const groups: Record<Group, (ReadRow<Listed> | UnreadLine)[]> = {
    fresh: rows.filter(({ known }) => !known),
    known: rows.filter(({ known }) => known),
    problems,
    skipped,
  };
  const filled = GROUPS.filter((name) => groups[name].length > 0);
  const shown = filled.includes(wanted) ? wanted : (filled[0] ?? wanted);

  function drawRow({ key, row, known }: ReadRow<Listed>): ReactNode {
    const words = describe(row);
    if (known) return <Row {...words} />;
    return (
      <Row
        {...words}
        className="gap-0.5 pl-1"
        leading={
          <CheckCircle
            label={words.title}
            checked={!preview.unticked[key]}
            onChange={(ticked) => preview.tick(key, ticked)}
          />
        }
      />
    );
  }

  return (
    <List
      data={groups[shown]}
      getItemType={(item) => ('row' in item ? 'read' : 'unread')}
      renderItem={({ item, index }) => (
        <CardSlice first={index === 0} last={index === groups[shown].length - 1}>
          {'row' in item ? drawRow(item) : <Unread {...item} />}
        </CardSlice>
      )}
      ListHeaderComponent={
        <View className="-mt-1 gap-3 pb-3">
          <GroupLabel label={t('lists.columns')} />
          <Columns>
            {columns.map(
              (column, index) =>
                (column.field !== null || column.samples.length > 0) && (
                  <ColumnChoice
                    key={index}
                    column={column}
                    number={index + 1}
                    fields={fields}
                    onChange={(field) => preview.readColumnAs(index, field)}
                  />
                ),
            )}
          </Columns>
          {!columns.some(({ field }) => isNameField(field)) && (
            <Notice message={t('lists.noNames')} />
          )}
          {choices(preview)}
          <View>
            <GroupLabel label={t('lists.groupsLabel')} />
            <ChipRow>
              {filled.map((name) => (
                <Chip
                  key={name}
                  icon={name === 'problems' ? CircleAlert : undefined}
                  label={t(`lists.groups.${name}`, counted(groups[name].length))}
                  selected={name === shown}
                  onPress={() => setWanted(name)}
                />
              ))}
            </ChipRow>
            <Text variant="caption">
              {t(shown === 'known' ? `lists.${subject}.known` : `lists.advice.${shown}`)}
            </Text>
          </View>
        </View>
      }
    />
  );
}
