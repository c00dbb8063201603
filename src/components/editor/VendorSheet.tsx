import { useState, type ReactNode } from 'react';
import { useEntries } from '@/hooks/editor/useEntries';
import { t } from '@/i18n';
import type { Entry } from '@/types/editor';
import { VendorSearchSheet } from '../vendors/VendorSearchSheet';
import { EntryRow } from './EntryRow';

interface Props {
  /** Vendors that are left out, being chosen already. */
  except: string[];
  onPick: (vendor: Entry<'vendors'>) => void;
  onClose: () => void;
}

/** Chooses among all vendors, published or not. */
export function VendorSheet({ except, onPick, onClose }: Props): ReactNode {
  const [typed, setTyped] = useState('');
  const query = useEntries('vendors', typed);
  return (
    <VendorSearchSheet
      typed={typed}
      onType={setTyped}
      search={{ ...query, data: query.data?.filter(({ id }) => !except.includes(id)) }}
      renderRow={(vendor) => (
        <EntryRow key={vendor.id} kind="vendors" entry={vendor} onPress={() => onPick(vendor)} />
      )}
      noneMessage={t('editor.vendors.none')}
      onClose={onClose}
    />
  );
}
