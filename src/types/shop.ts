import type { Ware } from '@/domain/cart';
import type { Address, OrderLine } from '@/domain/payments';
import type { Enums, Tables } from './database';

export type ProductCategory = Enums<'product_category'>;
export type Product = Ware & Pick<Tables<'products'>, 'category' | 'description' | 'created_at'>;
export type ShopSettings = Omit<Tables<'shop_settings'>, 'id'>;

export type Refund = Pick<
  Tables<'payment_attempts'>,
  | 'id'
  | 'order_id'
  | 'description'
  | 'amount_jmd'
  | 'state'
  | 'refund_reason'
  | 'processor_ref'
  | 'created_at'
>;

export type OrderStatus = Enums<'order_status'>;
export type Order = Omit<Tables<'orders'>, 'lines' | 'address'> & {
  lines: OrderLine[];
  address: Address | null;
};
export type OrderWithRefunds = Order & { refunds: Refund[] };

/** Something to pay for. `feeJmd` is the fee that the seller was shown. */
export type Payable =
  { purpose: 'order'; id: string } | { purpose: 'listing'; id: string; feeJmd: number };
