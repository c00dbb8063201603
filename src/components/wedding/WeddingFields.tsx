import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { formatTime } from '@/domain/dates';
import { groupDigits } from '@/domain/money';
import { CEREMONY_TIMES, type WeddingDetails, type WeddingInput } from '@/domain/wedding';
import { t } from '@/i18n';
import type { Wedding } from '@/types/plan';
import { DateField, SelectField } from '../ui/form/ChoiceFields';
import { MoneyField, TextField } from '../ui/form/TextFields';
import { PARISH_OPTIONS } from './labels';

export function weddingInputOf(wedding?: Wedding): WeddingInput {
  return {
    partnerA: wedding?.partner_names[0] ?? '',
    partnerB: wedding?.partner_names[1] ?? '',
    date: wedding?.date ?? null,
    time: wedding?.time ?? null,
    parish: wedding?.parish ?? '',
    venue_text: wedding?.venue_text ?? '',
    guest_note: wedding?.guest_note ?? '',
    est_budget_jmd: wedding ? groupDigits(wedding.est_budget_jmd) : '',
  };
}

interface Props {
  control: Control<WeddingInput, unknown, WeddingDetails>;
}

/** What the first-run form asks. */
export function WeddingBasics({ control }: Props): ReactNode {
  return (
    <>
      <TextField
        control={control}
        name="partnerA"
        label={t('wedding.partnerA')}
        autoComplete="given-name"
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="partnerB"
        label={t('wedding.partnerB')}
        autoComplete="off"
        autoCapitalize="words"
      />
      <DateField control={control} name="date" label={t('wedding.date')} optional />
      <SelectField
        control={control}
        name="parish"
        label={t('wedding.parish')}
        options={PARISH_OPTIONS}
      />
      <MoneyField
        control={control}
        name="est_budget_jmd"
        label={t('wedding.budget')}
        hint={t('wedding.budgetHint')}
      />
    </>
  );
}

export function InvitationFields({ control }: Props): ReactNode {
  const times = [
    { value: null, label: t('wedding.noTime') },
    ...CEREMONY_TIMES.map((time) => ({ value: time, label: formatTime(time) })),
  ];
  return (
    <>
      <TextField
        control={control}
        name="venue_text"
        label={t('wedding.venue')}
        autoCapitalize="words"
        optional
      />
      <SelectField
        control={control}
        name="time"
        label={t('wedding.time')}
        options={times}
        optional
      />
      <TextField
        control={control}
        name="guest_note"
        label={t('wedding.guestNote')}
        hint={t('wedding.guestNoteHint')}
        multiline
        optional
      />
    </>
  );
}
