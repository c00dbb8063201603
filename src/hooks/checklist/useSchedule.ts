import { useMemo } from 'react';
import { scheduleTasks, type Timing } from '@/domain/checklist';
import type { Task } from '@/types/plan';
import { usePlanRows, useWedding } from '../usePlanRows';

export type ScheduledTask = Task & Timing;

export function useSchedule(): ScheduledTask[] {
  const tasks = usePlanRows('tasks');
  const wedding = useWedding();
  return useMemo(() => (wedding ? scheduleTasks(tasks, wedding) : []), [tasks, wedding]);
}
