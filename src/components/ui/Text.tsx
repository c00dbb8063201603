import { memo, type ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { twMerge } from 'tailwind-merge';

const VARIANTS = {
  title: 'text-[30px] font-extrabold leading-[36px] tracking-[-0.6px]',
  heading: 'text-[24px] font-extrabold leading-[30px] tracking-[-0.4px]',
  header: 'text-[18px] font-bold leading-[24px]',
  section: 'text-[17px] font-bold leading-[23px]',
  large: 'text-[17px] leading-[24px]',
  body: 'text-[15px] leading-[21px]',
  strong: 'text-[15px] font-semibold leading-[21px]',
  caption: 'text-[13px] leading-[18px]',
  control: 'text-[13px] font-semibold leading-[18px]',
  label: 'text-[11px] font-bold uppercase leading-[16px] tracking-[1px]',
  figure: 'font-mono font-normal text-[26px] leading-[34px] tracking-[-1px]',
  mono: 'font-mono font-normal text-[14px] leading-[21px] tracking-[-0.4px]',
};

const TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  accent: 'text-accent',
  warning: 'text-warning',
  danger: 'text-danger',
  gold: 'text-gold',
  'on-accent': 'text-on-accent',
  'on-tile': 'text-on-tile',
  'on-tile-muted': 'text-on-tile-muted',
};

export type Tone = keyof typeof TONES;

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
  /** Makes it a heading for screen readers: 1 names the screen, 2 a part of it. */
  level?: 1 | 2;
}

export const Text = memo(function Text({
  variant = 'body',
  tone,
  level,
  className,
  ...rest
}: Props): ReactNode {
  const isQuiet = variant === 'caption' || variant === 'label';
  // Already large, these would break mid-word at twice the size.
  const isDisplay = variant === 'title' || variant === 'heading' || variant === 'figure';
  return (
    <NativeText
      maxFontSizeMultiplier={isDisplay ? 1.4 : 2}
      className={twMerge(VARIANTS[variant], TONES[tone ?? (isQuiet ? 'muted' : 'ink')], className)}
      {...(level && { role: 'heading', 'aria-level': level })}
      {...rest}
    />
  );
});
