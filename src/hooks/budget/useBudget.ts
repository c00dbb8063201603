import { useMemo } from 'react';
import { budgetLines, type BudgetLine } from '@/domain/budget';
import type { BudgetItem, Payment } from '@/types/plan';
import { usePlanRows } from '../usePlanRows';

export function useBudgetLines(): BudgetLine<BudgetItem, Payment>[] {
  const items = usePlanRows('budget_items');
  const payments = usePlanRows('payments');
  return useMemo(() => budgetLines(items, payments), [items, payments]);
}

export function useBudgetLine(itemId?: string): BudgetLine<BudgetItem, Payment> | undefined {
  return useBudgetLines().find(({ item }) => item.id === itemId);
}

/** The budget item that books this vendor, if they are hired. */
export function useHiredItem(vendorId: string): BudgetItem | undefined {
  return usePlanRows('budget_items').find(({ vendor_id }) => vendor_id === vendorId);
}
