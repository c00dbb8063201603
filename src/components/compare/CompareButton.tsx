import Columns3 from 'lucide-react-native/icons/columns-3';
import type { ReactNode } from 'react';
import { t } from '@/i18n';
import { addToCompare, removeFromCompare, useCompare } from '@/store/compare';
import { attempt } from '@/store/feedback';
import type { ComparedVendor } from '@/types/directory';
import { IconButton } from '../ui/IconButton';

export function CompareButton({ vendor }: { vendor: ComparedVendor }): ReactNode {
  const chosen = useCompare(({ vendors }) => vendors.some(({ id }) => id === vendor.id));
  return (
    <IconButton
      look={chosen ? 'accent' : 'surface'}
      icon={Columns3}
      label={t(chosen ? 'vendors.compare.remove' : 'vendors.compare.add', { name: vendor.name })}
      onPress={() => (chosen ? removeFromCompare(vendor.id) : attempt(addToCompare(vendor)))}
    />
  );
}
