import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { t } from '@/i18n';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

interface Props {
  label: string;
  placeholder?: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, placeholder = label, value, onChange }: Props): ReactNode {
  return (
    <Input
      filled
      role="searchbox"
      label={label}
      placeholder={placeholder}
      value={value}
      onChangeText={onChange}
      maxLength={100}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon glyph={Search} tone="muted" size={18} />}
      trailing={
        value !== '' && (
          <IconButton
            look="bare"
            icon={X}
            label={t('common.clearSearch')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
