import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { t } from '@/i18n';
import { attempt, toast } from '@/store/feedback';
import { emailCode, type CodePurpose } from '@/store/signIn';
import { TextButton } from '../ui/Button';
import type { FieldProps } from '../ui/form/FieldFrame';
import { TextField } from '../ui/form/TextFields';
import type { InputProps } from '../ui/Input';

type Props<Values extends FieldValues, Output> = Omit<
  FieldProps<Values, Output> & InputProps,
  'label'
> & {
  email: string;
  purpose: CodePurpose;
};

export function CodeField<Values extends FieldValues, Output>({
  email,
  purpose,
  ...field
}: Props<Values, Output>): ReactNode {
  const resend = (): void =>
    attempt(emailCode(email, purpose).then(() => toast(t('auth.enterCode.resent'))));
  return (
    <View>
      <TextField
        {...field}
        label={t('auth.code')}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        className="font-mono text-[22px] tracking-[6px]"
      />
      <TextButton label={t('auth.enterCode.resend')} onPress={resend} className="self-start" />
    </View>
  );
}
