import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';
import { Icon } from './Icon';
import { Tap } from './Tap';

interface Props {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  size?: number;
  /** Stands in for the empty ring. */
  children?: ReactNode;
}

export function CheckCircle({ label, checked, onChange, size = 24, children }: Props): ReactNode {
  return (
    <Tap
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      className="items-center"
    >
      {(!checked && children) || (
        <View
          className={twJoin(
            'items-center justify-center rounded-full',
            checked ? 'bg-accent' : 'border-2 border-outline',
          )}
          style={{ width: size, height: size }}
        >
          {checked && <Icon glyph={Check} tone="on-accent" size={16} />}
        </View>
      )}
    </Tap>
  );
}
