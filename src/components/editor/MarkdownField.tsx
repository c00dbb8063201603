import { useState, type ReactNode } from 'react';
import { useController, useWatch, type FieldValues } from 'react-hook-form';
import { LONGEST_LIST, type Columns } from '@/domain/catalogueForms';
import type { FormPhoto } from '@/domain/photos';
import { withoutPictures, withPictures } from '@/domain/postPictures';
import { t } from '@/i18n';
import { Markdown } from '../advice/Markdown';
import { PhotoField } from '../photos/PhotoField';
import { Card } from '../ui/Card';
import { FieldFrame, type FieldProps } from '../ui/form/FieldFrame';
import { Input } from '../ui/Input';
import { Segments } from '../ui/Segments';
import { Text } from '../ui/Text';

const VIEWS = ['write', 'preview'] as const;

function pathsOnlyIn(these: FormPhoto[], others: FormPhoto[]): string[] {
  return these
    .map(({ path }) => path)
    .filter((path) => others.every((other) => other.path !== path));
}

/** Holds `{ text, pictures }`. Adding or removing a picture does the same in the text. */
export function MarkdownField({
  control,
  name,
  label,
  folder,
}: FieldProps<FieldValues, Columns> & { folder: string }): ReactNode {
  const {
    field: { ref, onChange, onBlur, ...field },
    fieldState: { error },
  } = useController({ control, name: `${name}.text` });
  const text = field.value as string;
  const pictures = useWatch({ control, name: `${name}.pictures` }) as FormPhoto[];
  const [view, setView] = useState<(typeof VIEWS)[number]>('write');
  const [cursor, setCursor] = useState<number>();

  function placePictures(next: FormPhoto[]): void {
    const placed = withPictures(text, pathsOnlyIn(next, pictures), cursor);
    const changed = withoutPictures(placed, pathsOnlyIn(pictures, next));
    if (changed !== text) onChange(changed);
  }
  const unsent = pictures.flatMap(({ path, state }) => (state === 'stored' ? [] : path));

  return (
    <>
      <FieldFrame
        label={label}
        hint={view === 'write' ? t('editor.markdown.hint') : undefined}
        error={error}
      >
        <Segments
          role="tab"
          label={t('editor.markdown.view')}
          options={VIEWS.map((value) => ({ value, label: t(`editor.markdown.${value}`) }))}
          value={view}
          onChange={setView}
        />
        {view === 'write' ? (
          <Input
            ref={ref}
            multiline
            label={label}
            value={text}
            invalid={!!error}
            onChangeText={onChange}
            onBlur={onBlur}
            onSelectionChange={({ nativeEvent }) => setCursor(nativeEvent.selection.end)}
            className="h-64"
          />
        ) : (
          <Card className="min-h-64 p-4">
            {text.trim() ? (
              <Markdown text={withoutPictures(text, unsent)} />
            ) : (
              <Text tone="muted">{t('editor.markdown.empty')}</Text>
            )}
          </Card>
        )}
      </FieldFrame>
      <PhotoField
        control={control}
        name={`${name}.pictures`}
        label={t('editor.markdown.pictures')}
        hint={t('editor.markdown.picturesHint')}
        bucket="catalogue"
        folder={folder}
        max={LONGEST_LIST}
        ordered={false}
        onChange={placePictures}
      />
    </>
  );
}
