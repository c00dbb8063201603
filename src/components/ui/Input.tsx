import { memo, useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { twJoin, twMerge } from 'tailwind-merge';
import { usePalette, useScheme } from '@/theme/ThemeScope';

export interface InputProps extends TextInputProps {
  label: string;
  /** On a sunken ground with no outline, as a search field is. */
  filled?: boolean;
  round?: boolean;
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function inputBox({
  filled,
  invalid,
  focused,
}: {
  filled?: boolean;
  invalid?: boolean;
  focused?: boolean;
}): string {
  return twMerge(
    'min-h-12 flex-row items-center gap-2 rounded-input border pl-3.5',
    filled ? 'border-sunken bg-sunken' : 'border-outline bg-surface',
    focused && 'border-accent',
    invalid && 'border-danger',
  );
}

export const Input = memo(function Input({
  label,
  filled,
  round,
  invalid,
  leading,
  trailing,
  className,
  onBlur,
  ...rest
}: InputProps): ReactNode {
  const palette = usePalette();
  const scheme = useScheme();
  const [focused, setFocused] = useState(false);
  return (
    <View
      className={twJoin(inputBox({ filled, invalid, focused }), !trailing && 'pr-3.5')}
      style={round && { borderRadius: 24 }}
    >
      {leading}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={palette.muted}
        cursorColor={palette.accent}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        textAlignVertical={rest.multiline ? 'top' : 'center'}
        className={twMerge(
          'min-w-0 flex-1 py-3 text-[16px] text-ink web:outline-none',
          rest.multiline && 'min-h-24 web:[field-sizing:content]',
          className,
        )}
        onFocus={() => setFocused(true)}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...rest}
      />
      {trailing}
    </View>
  );
});
