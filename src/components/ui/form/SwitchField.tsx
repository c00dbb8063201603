import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Card } from '../Card';
import { SwitchRow } from '../SwitchRow';
import type { FieldProps } from './FieldFrame';

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, Output>): ReactNode {
  const { field } = useController({ control, name });
  return (
    <Card>
      <SwitchRow title={label} caption={hint} value={field.value} onChange={field.onChange} />
    </Card>
  );
}
