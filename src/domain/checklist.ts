import { z } from 'zod';
import { daysBetween, shiftDay, type Day } from './dates';
import { requiredText } from './fields';

export const MAX_TASKS = 1000;

const FEWEST_DAYS_BEFORE = {
  months12Plus: 365,
  months9to12: 274,
  months6to9: 183,
  months3to6: 91,
  months1to3: 31,
  finalMonth: 8,
  weekOf: 0,
};

export type Timeframe = keyof typeof FEWEST_DAYS_BEFORE;
export const TIMEFRAMES = Object.keys(FEWEST_DAYS_BEFORE) as Timeframe[];

export const taskForm = z.object({
  title: requiredText(200, 'task_title_required'),
  timeframe: z.enum(TIMEFRAMES),
  due: z.string().nullable(),
});

interface PlannedTask {
  id: string;
  timeframe: Timeframe;
  due_date: Day | null;
  days_before: number | null;
  done: boolean;
  order: number;
}

interface WeddingDates {
  date: Day | null;
  started_on: Day;
}

export interface Timing {
  due: Day | null;
  /** A preset whose time had passed before the couple began. */
  catchUp: boolean;
}

export function timingOf(task: PlannedTask, wedding: WeddingDates): Timing {
  if (task.days_before === null || !wedding.date) return { due: task.due_date, catchUp: false };
  const due = shiftDay(wedding.date, -task.days_before);
  return due < wedding.started_on ? { due: null, catchUp: true } : { due, catchUp: false };
}

export function timeframeOn(day: Day, weddingDate: Day | null): Timeframe {
  const daysLeft = weddingDate ? daysBetween(day, weddingDate) : Infinity;
  return TIMEFRAMES.find((timeframe) => daysLeft >= FEWEST_DAYS_BEFORE[timeframe]) ?? 'weekOf';
}

function compareText(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

/** Every task with its timing: by timeframe, then overdue presets, dated tasks and the rest. */
export function scheduleTasks<Task extends PlannedTask>(
  tasks: Task[],
  wedding: WeddingDates,
): (Task & Timing)[] {
  const position = ({ due, catchUp }: Timing): string => due ?? (catchUp ? '0' : '9');
  return tasks
    .map((task) => ({ ...task, ...timingOf(task, wedding) }))
    .sort(
      (first, second) =>
        FEWEST_DAYS_BEFORE[second.timeframe] - FEWEST_DAYS_BEFORE[first.timeframe] ||
        compareText(position(first), position(second)) ||
        first.order - second.order ||
        compareText(first.id, second.id),
    );
}

/** The next open tasks of a schedule, dated ones first. */
export function upNext<Task extends PlannedTask & Timing>(schedule: Task[], count: number): Task[] {
  const open = schedule.filter((task) => !task.done);
  const dated = open
    .filter((task) => task.due)
    .sort((first, second) => compareText(first.due ?? '', second.due ?? ''));
  return [...dated, ...open.filter((task) => !task.due)].slice(0, count);
}
