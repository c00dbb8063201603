import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useEffect } from 'react';
import type { PaymentState } from '@/domain/payments';
import { queryClient } from '@/lib/queryClient';
import { checkPayment, usePayRequest, visitCardPage } from '@/store/payment';
import type { Payable } from '@/types/shop';

const SLOWEST_POLL_MS = 10_000;

interface CardPageVisit {
  open: () => void;
  away: boolean;
  failure: unknown;
}

/** Opens the card page once for each request, however often the button is tapped. */
export function useCardPage(payable: Payable): CardPageVisit {
  const { id } = payable;
  const navigation = useNavigation();
  const requested = usePayRequest((request) => request.id === id);
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => visitCardPage(payable, () => navigation.isFocused()),
    // What was known before the visit is no answer to it.
    onSettled: () => queryClient.removeQueries({ queryKey: ['payment', id] }),
  });
  useEffect(() => {
    if (!requested) return;
    if (!isPending) mutate();
    usePayRequest.setState({ id: null });
  }, [requested, isPending, mutate]);
  return {
    open: () => usePayRequest.setState({ id }),
    away: requested || isPending,
    failure: error,
  };
}

/** Asks the server how the payment went, and goes on asking while that can change. */
export function usePaymentState(payable: Payable): UseQueryResult<PaymentState> {
  return useQuery({
    queryKey: ['payment', payable.id],
    queryFn: () => checkPayment(payable),
    staleTime: 0,
    gcTime: 0,
    refetchInterval: ({ state: { data = 'unpaid', dataUpdateCount } }) =>
      data === 'pending'
        ? Math.min(1000 + dataUpdateCount * 250, SLOWEST_POLL_MS)
        : data === 'unpaid' && SLOWEST_POLL_MS,
  });
}
