import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import {
  Controller,
  type FieldPath,
  type FieldValues,
  type UseFormSetFocus,
} from 'react-hook-form';
import { t } from '@/i18n';
import { IconButton } from '../IconButton';
import { Input, type InputProps } from '../Input';
import { Text } from '../Text';
import { FieldFrame, type FieldProps } from './FieldFrame';

type Props<Values extends FieldValues, Output> = FieldProps<Values, Output> & InputProps;

/** For a field whose Return key moves on to another, with the keyboard staying up. */
export function leadsTo<Values extends FieldValues>(
  form: { setFocus: UseFormSetFocus<Values> },
  next: FieldPath<Values>,
): Pick<InputProps, 'enterKeyHint' | 'submitBehavior' | 'onSubmitEditing'> {
  return {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(next),
  };
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  optional,
  ...input
}: Props<Values, Output>): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState: { error } }) => (
        <FieldFrame label={input.label} hint={hint} optional={optional} error={error}>
          <Input
            ref={field.ref}
            value={field.value}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            invalid={!!error}
            // It grows instead: iOS leaves a field that scrolls by itself under the keyboard.
            scrollEnabled={false}
            {...input}
          />
        </FieldFrame>
      )}
    />
  );
}

export function EmailField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactNode {
  return (
    <TextField
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function MoneyField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactNode {
  return (
    <TextField
      inputMode="numeric"
      autoComplete="off"
      className="font-mono"
      leading={
        <Text variant="mono" tone="muted" className="text-[16px]">
          J$
        </Text>
      }
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactNode {
  const [shown, setShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          look="bare"
          icon={shown ? EyeOff : Eye}
          label={t(shown ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
