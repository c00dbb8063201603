import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { Chip } from './Chip';
import { OptionSheet } from './OptionSheet';
import type { Option } from './Segments';

interface Props<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** Opens its options. Once one is chosen it shows that, and a tap clears it. */
export function FilterChip<Value>({ label, options, value, onChange }: Props<Value>): ReactNode {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      {chosen ? (
        <Chip selected label={chosen.label} trailingIcon={X} onPress={() => onChange(undefined)} />
      ) : (
        <Chip label={label} trailingIcon={ChevronDown} onPress={() => setOpen(true)} />
      )}
      {open && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
