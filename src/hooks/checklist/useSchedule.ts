import { useMemo } from 'react';
import { scheduleTasks } from '@/domain/checklist';
import type { ScheduledTask } from '@/types/plan';
import { usePlanRows, useWedding } from '../usePlanRows';

export function useSchedule(): ScheduledTask[] {
  const tasks = usePlanRows('tasks');
  const wedding = useWedding();
  return useMemo(() => (wedding ? scheduleTasks(tasks, wedding) : []), [tasks, wedding]);
}
