import { randomUUID } from 'expo-crypto';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { catalogueForms, type Columns } from '@/domain/catalogueForms';
import { useLeave } from '@/hooks/useLeave';
import { useZodForm } from '@/hooks/useZodForm';
import { t } from '@/i18n';
import { deleteWithPhotos, recordSaver } from '@/store/editing';
import { toast } from '@/store/feedback';
import type { EditorKind } from '@/types/editor';
import { Button } from '../ui/Button';
import { FormScreen } from '../ui/form/FormScreen';
import { SwitchField } from '../ui/form/SwitchField';
import { CloseButton } from '../ui/Header';
import { mayDelete } from './EntryMenu';
import { EditorField, startingValues, type FieldSpec } from './fieldTypes';
import { EDITORS } from './kinds';

type Step = 'save' | 'draft' | 'publish' | 'unpublish';

function stepFrom(wasPublished: unknown, published: unknown): Step {
  if (wasPublished) return published ? 'save' : 'unpublish';
  return published ? 'publish' : 'draft';
}

/** Edits `record`, or without one makes a new one. */
export function RecordForm({ kind, record }: { kind: EditorKind; record?: Columns }): ReactNode {
  const fields: FieldSpec[] = EDITORS[kind].fields;
  const [id] = useState(() => String(record?.id ?? randomUUID()));
  const [save] = useState(() => recordSaver(kind, id, record));

  const backToList = useLeave(`/staff/catalogue/${kind}`);
  function leave(done: Step | 'delete'): void {
    backToList();
    toast(t(`editor.done.${done}`));
  }

  const form = useZodForm<FieldValues, Columns>(
    catalogueForms[kind],
    { ...startingValues(fields, record), published: record?.published ?? true },
    async (edited) => {
      await save(edited);
      leave(stepFrom(record?.published, edited.published));
    },
  );
  const { control } = form;
  const published = useWatch({ control, name: 'published' }) as boolean;

  async function remove(): Promise<void> {
    if (await mayDelete(kind, String(record?.name ?? record?.title)))
      await form.finishWith(() => deleteWithPhotos(kind, id).then(() => leave('delete')));
  }

  // These forms are long, so a field's own error may be out of sight.
  const faulty = fields
    .filter(({ name }) => form.formState.errors[name])
    .map(({ name }) => t(`editor.fields.${name}`));
  const failure = faulty.length > 0 ? `check_fields:${faulty.join(', ')}` : form.failure;

  return (
    <FormScreen
      form={{ ...form, failure }}
      title={t(`editor.kinds.${kind}.${record ? 'edit' : 'new'}`)}
      left={<CloseButton onPress={backToList} />}
      submitLabel={t(`editor.steps.${stepFrom(record?.published, published)}`)}
    >
      {fields.map((field) => (
        <EditorField key={field.name} {...field} control={control} folder={kind} />
      ))}
      <SwitchField
        control={control}
        name="published"
        label={t('editor.status.published')}
        hint={t(published ? 'editor.hints.published' : 'editor.hints.unpublished')}
      />
      {record && (
        <Button
          look="danger"
          icon={Trash}
          label={t(`editor.kinds.${kind}.delete`)}
          onPress={() => void remove()}
        />
      )}
    </FormScreen>
  );
}
