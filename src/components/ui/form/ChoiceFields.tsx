import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { twJoin } from 'tailwind-merge';
import { formatDay } from '@/domain/dates';
import { t } from '@/i18n';
import { CalendarSheet } from '../CalendarSheet';
import { Icon, type Glyph } from '../Icon';
import { inputBox } from '../Input';
import { OptionSheet } from '../OptionSheet';
import { Segments, type Option } from '../Segments';
import { Stepper, type StepperProps } from '../Stepper';
import { Tap } from '../Tap';
import { Text } from '../Text';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface PickerProps {
  label: string;
  shown: string | undefined;
  placeholder: string;
  icon: Glyph;
  invalid: boolean;
  sheet: (close: () => void) => ReactNode;
}

/** Looks like an input, and opens a sheet. */
function Picker({ label, shown, placeholder, icon, invalid, sheet }: PickerProps): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Tap
        aria-label={`${label}: ${shown ?? placeholder}`}
        onPress={() => setOpen(true)}
        className={twJoin(inputBox({ invalid }), 'py-2 pr-3.5')}
      >
        <Text tone={shown ? 'ink' : 'muted'} className="flex-1 text-[16px]">
          {shown ?? placeholder}
        </Text>
        <Icon glyph={icon} size={18} />
      </Tap>
      {open && sheet(() => setOpen(false))}
    </>
  );
}

export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...frame
}: FieldProps<Values, Output> & { options: readonly Option<string | null>[] }): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame {...frame} error={fieldState.error}>
      <Picker
        label={frame.label}
        shown={options.find(({ value }) => value === field.value)?.label}
        placeholder={t('common.choose')}
        icon={ChevronDown}
        invalid={fieldState.invalid}
        sheet={(close) => (
          <OptionSheet
            title={frame.label}
            options={options}
            value={field.value}
            onChange={field.onChange}
            onClose={close}
          />
        )}
      />
    </FieldFrame>
  );
}

export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  onPick,
  ...frame
}: FieldProps<Values, Output> & { onPick?: (day: string) => void }): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const change = (day: string | null): void => {
    field.onChange(day);
    if (day) onPick?.(day);
  };
  return (
    <FieldFrame {...frame} error={fieldState.error}>
      <Picker
        label={frame.label}
        shown={field.value ? formatDay(field.value) : undefined}
        placeholder={t('common.calendar.choose')}
        icon={CalendarDays}
        invalid={fieldState.invalid}
        sheet={(close) => (
          <CalendarSheet
            title={frame.label}
            value={field.value}
            clearable={frame.optional}
            onChange={change}
            onClose={close}
          />
        )}
      />
    </FieldFrame>
  );
}

export function SegmentsField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...frame
}: FieldProps<Values, Output> & { options: readonly Option<string>[] }): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame {...frame} error={fieldState.error}>
      <Segments
        label={frame.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}

export function StepperField<Values extends FieldValues, Output>({
  control,
  name,
  ...stepper
}: FieldProps<Values, Output> & Pick<StepperProps, 'min' | 'max'>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame error={fieldState.error}>
      <Stepper {...stepper} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}
