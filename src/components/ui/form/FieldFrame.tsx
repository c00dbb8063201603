import type { ReactNode } from 'react';
import type { Control, FieldError, FieldPath, FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { describeError, t } from '@/i18n';
import { LiveText } from '../LiveText';
import { Text } from '../Text';

export interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  optional?: boolean;
}

interface Props {
  label?: string;
  hint?: string;
  optional?: boolean;
  error?: FieldError;
  children: ReactNode;
}

export function FieldFrame({ label, hint, optional, error, children }: Props): ReactNode {
  return (
    <View className="gap-1.5">
      {!!label && <Text variant="label">{optional ? t('common.optional', { label }) : label}</Text>}
      {children}
      {error ? (
        <LiveText variant="caption" tone="danger" role="alert">
          {describeError(error.message)}
        </LiveText>
      ) : (
        !!hint && <Text variant="caption">{hint}</Text>
      )}
    </View>
  );
}
