import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { Controller, type FieldValues } from 'react-hook-form';
import { t } from '@/i18n';
import { IconButton } from '../IconButton';
import { Input, type InputProps } from '../Input';
import { Text } from '../Text';
import { FieldFrame, type FieldProps } from './FieldFrame';

type Props<Values extends FieldValues, Output> = FieldProps<Values, Output> & InputProps;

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
