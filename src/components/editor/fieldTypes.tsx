import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { LONGEST_LIST, type Columns } from '@/domain/catalogueForms';
import { jamaicaDayOf } from '@/domain/dates';
import { groupDigits } from '@/domain/money';
import { formatPhone } from '@/domain/phone';
import { storedPhotos } from '@/domain/photos';
import { picturesIn } from '@/domain/postPictures';
import { t } from '@/i18n';
import type { editor } from '@/i18n/en/editor';
import { PhotoField } from '../photos/PhotoField';
import { DateField, SelectField } from '../ui/form/ChoiceFields';
import type { FieldProps } from '../ui/form/FieldFrame';
import { SwitchField } from '../ui/form/SwitchField';
import { EmailField, MoneyField, TextField } from '../ui/form/TextFields';
import type { InputProps } from '../ui/Input';
import type { Option } from '../ui/Segments';
import { MarkdownField } from './MarkdownField';
import { VendorsField } from './VendorsField';

type Props = FieldProps<FieldValues, Columns>;

interface FieldType {
  /** Turns a column's value, which a new record lacks, into the form's. */
  start: (stored: never) => unknown;
  draw: (props: Props, extras: { folder: string; options: Option<string>[] }) => ReactNode;
}

const asText = (stored?: string | null): string => stored ?? '';
const asChoice = (stored?: string): string | null => stored ?? null;
const asDigits = (stored?: number | null): string =>
  typeof stored === 'number' ? groupDigits(stored) : '';

function typed(input: Partial<InputProps>, start: FieldType['start'] = asText): FieldType {
  return { start, draw: (props) => <TextField autoComplete="off" {...input} {...props} /> };
}

const FIELD_TYPES = {
  line: typed({}),
  name: typed({ autoCapitalize: 'words' }),
  prose: typed({ multiline: true, className: 'min-h-32' }),
  code: typed({ autoCapitalize: 'characters', autoCorrect: false, className: 'font-mono' }),
  link: typed({ inputMode: 'url', autoCapitalize: 'none', autoCorrect: false }),
  phone: typed({ inputMode: 'tel' }, (stored?: string) => formatPhone(asText(stored))),
  count: typed({ inputMode: 'numeric', className: 'font-mono' }, asDigits),
  lines: typed({ multiline: true }, (stored: string[] = []) => stored.join('\n')),
  email: { start: asText, draw: (props) => <EmailField autoComplete="off" {...props} /> },
  money: { start: asDigits, draw: (props) => <MoneyField {...props} /> },
  select: {
    start: asChoice,
    draw: (props, { options }) => <SelectField {...props} options={options} />,
  },
  day: { start: asChoice, draw: (props) => <DateField {...props} /> },
  dayFromToday: {
    start: (stored?: string) => stored ?? jamaicaDayOf(Date.now()),
    draw: (props) => <DateField {...props} />,
  },
  switch: { start: Boolean, draw: (props) => <SwitchField {...props} /> },
  vendor: { start: asChoice, draw: (props) => <VendorsField {...props} /> },
  vendors: {
    start: (stored?: string[]) => stored ?? [],
    draw: (props) => <VendorsField {...props} many />,
  },
  photos: {
    start: storedPhotos,
    draw: (props, { folder }) => (
      <PhotoField {...props} bucket="catalogue" folder={folder} max={LONGEST_LIST} />
    ),
  },
  cover: {
    start: (stored?: string | null) => storedPhotos(stored ? [stored] : []),
    draw: (props, { folder }) => (
      <PhotoField {...props} bucket="catalogue" folder={folder} max={1} />
    ),
  },
  markdown: {
    start: (text: string = '') => ({ text, pictures: storedPhotos(picturesIn(text)) }),
    draw: (props, { folder }) => <MarkdownField {...props} folder={folder} />,
  },
} satisfies Record<string, FieldType>;

export interface FieldSpec {
  /** The column, and its label under `editor.fields`. */
  name: keyof typeof editor.fields;
  type: keyof typeof FIELD_TYPES;
  optional?: boolean;
  hint?: string;
  options?: Option<string>[];
}

export function startingValues(fields: FieldSpec[], record: Columns = {}): FieldValues {
  return Object.fromEntries(
    fields.map(({ name, type }) => [
      name,
      (FIELD_TYPES[type] as FieldType).start(record[name] as never),
    ]),
  );
}

export function EditorField({
  type,
  options = [],
  folder,
  ...props
}: FieldSpec & Pick<Props, 'control'> & { folder: string }): ReactNode {
  const { draw }: FieldType = FIELD_TYPES[type];
  return draw({ ...props, label: t(`editor.fields.${props.name}`) }, { folder, options });
}
