import { useMutation } from '@tanstack/react-query';
import { router, useFocusEffect } from 'expo-router';
import CircleX from 'lucide-react-native/icons/circle-x';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useCallback, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { formatMoney } from '@/domain/money';
import { isProblem } from '@/domain/problem';
import { useCardPage, usePaymentState } from '@/hooks/payments/usePayment';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { t } from '@/i18n';
import { recheckConnection } from '@/store/connection';
import { giveUp } from '@/store/payment';
import { usePalette } from '@/theme/ThemeScope';
import type { Payable } from '@/types/shop';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { FailureNotice } from '../ui/Notice';

const PICTURES = {
  away: ShieldCheck,
  checking: ShieldCheck,
  unknown: CloudAlert,
  missing: CircleX,
  unpaid: CreditCard,
  pending: Hourglass,
  declined: CreditCard,
  abandoned: CircleX,
  refunded: Undo2,
};

/** Where the payer goes once it is paid, to start again, and to leave it for now. */
function exitsOf({ purpose, id }: Payable): Record<'paid' | 'again' | 'later', string> {
  return purpose === 'order'
    ? { paid: `/order/${id}?placed=1`, again: '/checkout', later: '/cart' }
    : { paid: `/listing/${id}`, again: `/listing/${id}`, later: '/listings' };
}

function Stage({
  name,
  children,
}: {
  name: keyof typeof PICTURES;
  children?: ReactNode;
}): ReactNode {
  const { accent } = usePalette();
  const title = t(`payments.stages.${name}.title`);
  useAnnouncement(title);
  return (
    <EmptyState
      picture={PICTURES[name]}
      title={title}
      message={t(`payments.stages.${name}.message`)}
    >
      {children ?? <ActivityIndicator aria-label={t('common.loading')} color={accent} />}
    </EmptyState>
  );
}

interface ResultProps {
  payable: Payable;
  failure: unknown;
  onPay: () => void;
}

function Result({ payable, failure, onPay }: ResultProps): ReactNode {
  const { data: state, error, isPaused, isFetching, refetch } = usePaymentState(payable);
  const { paid, again, later } = exitsOf(payable);
  const leaving = useMutation({
    mutationFn: () => giveUp(payable),
    onSuccess: (free) => (free ? router.dismissTo(later) : refetch()),
  });
  useFocusEffect(
    useCallback(() => {
      if (state === 'paid') router.dismissTo(paid);
    }, [state, paid]),
  );
  const leaveLabel = t(`payments.leave.${payable.purpose}`);
  const leave = (): void => router.dismissTo(later);

  if (isProblem(error, `${payable.purpose}_not_found`, 'invalid_input'))
    return (
      <Stage name="missing">
        <Button look="secondary" label={t('common.close')} onPress={leave} />
      </Stage>
    );
  if (!state && (error || isPaused))
    return (
      <Stage name="unknown">
        <Button
          look="secondary"
          label={t('payments.checkAgain')}
          busy={isFetching}
          onPress={isPaused ? recheckConnection : () => void refetch()}
        />
      </Stage>
    );
  if (!state || state === 'paid') return <Stage name="checking" />;
  if (state === 'pending') return <Stage name="pending" />;
  if (state === 'unpaid')
    return (
      <Stage name="unpaid">
        <FailureNotice error={leaving.error ?? failure} />
        <Button
          label={
            payable.purpose === 'listing'
              ? t('payments.pay', { amount: formatMoney(payable.feeJmd) })
              : t('payments.resume')
          }
          disabled={leaving.isPending}
          onPress={onPay}
        />
        <Button
          look="secondary"
          label={leaveLabel}
          busy={leaving.isPending}
          onPress={() => leaving.mutate()}
        />
      </Stage>
    );
  return (
    <Stage name={state}>
      <FailureNotice error={failure} />
      <Button
        label={t(state === 'declined' ? 'payments.anotherCard' : 'payments.startAgain')}
        onPress={() => router.dismissTo(again)}
      />
      <Button look="secondary" label={leaveLabel} onPress={leave} />
    </Stage>
  );
}

/** Paying for an order or a listing, from opening the card page to the server's last word. */
export function PayStep({ payable }: { payable: Payable }): ReactNode {
  const { open, away, failure } = useCardPage(payable);
  return away ? <Stage name="away" /> : <Result payable={payable} failure={failure} onPay={open} />;
}
