import { ENGINE_CLOCK, type Clock } from './clocks';
import type { Day } from './dates';

export const REMINDER_TIME = '09:00';

/** iOS keeps 64 scheduled notifications and silently drops the rest. */
export const MAX_REMINDERS = 60;

interface DueTask {
  id: string;
  title: string;
  due: Day | null;
  done: boolean;
}

interface ReminderSettings {
  push_enabled: boolean;
  notify_task: boolean;
  quiet_hours: boolean;
  quiet_from: string;
  quiet_until: string;
}

export interface Reminder {
  day: Day;
  atMs: number;
  tasks: DueTask[];
  quiet: boolean;
}

function isQuietAt(time: string, settings: ReminderSettings): boolean {
  const { quiet_hours, quiet_from: from, quiet_until: until } = settings;
  if (!quiet_hours) return false;
  return from <= until ? time >= from && time < until : time >= from || time < until;
}

/** One reminder for each day with open tasks, soonest first. Today's counts even after its time. */
export function wantedReminders(
  tasks: DueTask[],
  settings: ReminderSettings,
  nowMs: number,
  clock: Clock = ENGINE_CLOCK,
): Reminder[] {
  if (!settings.push_enabled || !settings.notify_task) return [];
  const today = clock.dayAt(nowMs);
  const days = new Map<Day, DueTask[]>();
  for (const task of tasks) {
    if (task.done || !task.due || task.due < today) continue;
    if (!days.has(task.due)) days.set(task.due, []);
    days.get(task.due)?.push(task);
  }
  return [...days.keys()]
    .sort()
    .slice(0, MAX_REMINDERS)
    .map((day) => ({
      day,
      atMs: clock.momentOf(day, REMINDER_TIME),
      tasks: days.get(day) ?? [],
      quiet: isQuietAt(REMINDER_TIME, settings),
    }));
}
