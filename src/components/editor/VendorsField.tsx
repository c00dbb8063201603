import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { LONGEST_LIST, type Columns } from '@/domain/catalogueForms';
import { useVendorEntries } from '@/hooks/editor/useEntries';
import { t } from '@/i18n';
import type { Entry } from '@/types/editor';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { FieldFrame, type FieldProps } from '../ui/form/FieldFrame';
import { IconButton } from '../ui/IconButton';
import { QueryView } from '../ui/QueryView';
import { Bone } from '../ui/Skeleton';
import { EntryRow } from './EntryRow';
import { VendorSheet } from './VendorSheet';

type Vendor = Entry<'vendors'>;

/** Holds one vendor's id, or with `many` a list of them. */
export function VendorsField({
  control,
  name,
  many,
  ...frame
}: FieldProps<FieldValues, Columns> & { many?: boolean }): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const ids = [(field.value as string[] | string | null) ?? []].flat();
  const [idsAtFirst] = useState(ids);
  const atFirst = useVendorEntries(idsAtFirst);
  const [picked, setPicked] = useState<Vendor[]>([]);
  const [picking, setPicking] = useState(false);
  // A credit outlives a deleted vendor, and is dropped here.
  const known = [...picked, ...(atFirst.data ?? [])];
  const chosen = ids.flatMap((id) => known.find((vendor) => vendor.id === id) ?? []);

  function choose(vendors: Vendor[]): void {
    setPicked(vendors);
    setPicking(false);
    field.onChange(many ? vendors.map(({ id }) => id) : (vendors[0]?.id ?? null));
  }

  return (
    <FieldFrame {...frame} error={fieldState.error}>
      <QueryView query={atFirst} skeleton={<Bone className="h-14 rounded-2xl" />}>
        {() => (
          <>
            {chosen.length > 0 && (
              <RowGroup>
                {chosen.map((vendor) => (
                  <EntryRow key={vendor.id} kind="vendors" entry={vendor}>
                    <IconButton
                      look="bare"
                      icon={X}
                      label={t('editor.vendors.remove', { name: vendor.title })}
                      onPress={() => choose(chosen.filter((other) => other !== vendor))}
                    />
                  </EntryRow>
                ))}
              </RowGroup>
            )}
            {chosen.length < (many ? LONGEST_LIST : 1) && (
              <Button
                look="secondary"
                icon={Plus}
                label={t(many ? 'editor.vendors.add' : 'editor.vendors.choose')}
                onPress={() => setPicking(true)}
              />
            )}
          </>
        )}
      </QueryView>
      {picking && (
        <VendorSheet
          except={ids}
          onPick={(vendor) => choose([...chosen, vendor])}
          onClose={() => setPicking(false)}
        />
      )}
    </FieldFrame>
  );
}
