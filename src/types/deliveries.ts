import type { Enums } from './database';

export type DeliveryState = Enums<'delivery_state'>;

interface Outcome {
  state: DeliveryState;
  reason: string | null;
}

/** One push to one phone, as staff see it. */
export interface Delivery extends Outcome {
  id: number;
  recipient: string | null;
  kind: Enums<'notification_kind'>;
  platform: string;
  attempts: number;
  created_at: string;
}

export interface DeliveryCount extends Outcome {
  total: number;
}
