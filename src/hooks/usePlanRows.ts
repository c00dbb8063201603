import { useMemo } from 'react';
import { usePlan } from '@/store/plan';
import { currentId } from '@/sync/tables';
import type { PlanRows, Profile, TableName, Wedding } from '@/types/plan';

export function usePlanRows<Name extends TableName>(table: Name): PlanRows[Name][] {
  const rows = usePlan((plan) => plan.tables[table]);
  return useMemo(() => Object.values<PlanRows[Name]>(rows ?? {}), [rows]);
}

export function usePlanRow<Name extends TableName>(
  table: Name,
  id: string,
): PlanRows[Name] | undefined {
  return usePlan(({ tables }) => tables[table]?.[currentId(tables, id)]);
}

export function useWedding(): Wedding | undefined {
  return usePlanRows('weddings')[0];
}

export function useProfile(): Profile | undefined {
  return usePlanRows('users')[0];
}
