import { z } from 'zod';
import { MAX_BUDGET_ITEMS, MAX_PAYMENTS } from '@/domain/budget';
import { MAX_TASKS } from '@/domain/checklist';
import { MAX_GUESTS } from '@/domain/guests';
import type { PlanRows, TableName } from '@/types/plan';

const MAX_WISHLIST_ITEMS = 2000;

type KindOf<Name extends TableName> = {
  table: Name;
  /** Written together: the latest edit of any of them wins for all. */
  columns: readonly (keyof PlanRows[Name])[];
  stamp: keyof PlanRows[Name];
  /** On kinds that make records: the other columns' values until the server fills them. */
  blank?: Partial<PlanRows[Name]>;
  limit?: { rows: number; problem: string };
  /** Records with the same value here are one record, whichever devices made them. */
  unique?: keyof PlanRows[Name];
  /** The record that this one belongs to, and is deleted with. */
  parent?: { column: keyof PlanRows[Name]; table: TableName };
};

export type Kind = { [Name in TableName]: KindOf<Name> }[TableName];

/** The device's side of `private.change_kinds`. */
export const KINDS = {
  profile: { table: 'users', columns: ['display_name'], stamp: 'edited_ms' },
  notificationSettings: {
    table: 'users',
    columns: [
      'push_enabled',
      'notify_chat',
      'notify_rsvp',
      'notify_dress',
      'notify_task',
      'notify_order',
      'show_message_text',
      'quiet_hours',
      'quiet_from',
      'quiet_until',
    ],
    stamp: 'settings_edited_ms',
  },
  wedding: {
    table: 'weddings',
    columns: [
      'partner_names',
      'date',
      'time',
      'parish',
      'venue_text',
      'guest_note',
      'est_budget_jmd',
      'started_on',
    ],
    stamp: 'edited_ms',
  },
  task: {
    table: 'tasks',
    columns: ['title', 'timeframe', 'due_date', 'days_before', 'done', 'order'],
    stamp: 'edited_ms',
    blank: { preset: false, tip: null, link: null },
    limit: { rows: MAX_TASKS, problem: 'too_many_tasks' },
  },
  guest: {
    table: 'guests',
    columns: ['name', 'email', 'phone', 'side', 'allowance'],
    stamp: 'edited_ms',
    blank: {
      attending: null,
      party_count: 0,
      dietary: null,
      responded_at: null,
      answer_edited_ms: 0,
      link_key: '',
      invited_at: null,
      needs_retry: false,
      shared_ms: 0,
    },
    limit: { rows: MAX_GUESTS, problem: 'too_many_guests' },
  },
  answer: {
    table: 'guests',
    columns: ['attending', 'party_count', 'dietary'],
    stamp: 'answer_edited_ms',
  },
  linkShared: { table: 'guests', columns: [], stamp: 'shared_ms' },
  budgetItem: {
    table: 'budget_items',
    columns: ['category', 'label', 'planned_jmd', 'vendor_id'],
    stamp: 'edited_ms',
    blank: {},
    limit: { rows: MAX_BUDGET_ITEMS, problem: 'too_many_budget_items' },
    unique: 'vendor_id',
  },
  payment: {
    table: 'payments',
    columns: ['budget_item_id', 'amount_jmd', 'paid_on', 'note'],
    stamp: 'edited_ms',
    blank: {},
    limit: { rows: MAX_PAYMENTS, problem: 'too_many_budget_payments' },
    parent: { column: 'budget_item_id', table: 'budget_items' },
  },
  wish: {
    table: 'wishlist_items',
    columns: ['vendor_id', 'saved', 'added_at', 'vendor'],
    stamp: 'edited_ms',
    blank: { listed: true },
    limit: { rows: MAX_WISHLIST_ITEMS, problem: 'wishlist_full' },
    unique: 'vendor_id',
  },
} as const satisfies Record<string, Kind>;

export type KindName = keyof typeof KINDS;

type RowOf<Name extends KindName> = PlanRows[(typeof KINDS)[Name]['table']];

export type Fields<Name extends KindName> = Pick<
  RowOf<Name>,
  (typeof KINDS)[Name]['columns'][number] & keyof RowOf<Name>
>;

export const storedChange = z.object({
  id: z.string(),
  kind: z.enum(Object.keys(KINDS)),
  recordId: z.string(),
  fields: z.object({}).nullable(),
  editedMs: z.number(),
  clock: z.optional(z.object({ readMs: z.number(), offsetMs: z.number(), syncedMs: z.number() })),
});

export function kindOf(name: string): Kind {
  return KINDS[name as KindName];
}
