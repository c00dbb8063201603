-- Writers lock an order, then its payment attempts, then products by id, so they cannot deadlock.
create type public.order_status as enum ('pending', 'paid', 'failed', 'shipped', 'cancelled');

-- The app makes the id and keeps it with the cart, so trying again reopens the same order.
-- `lines` and `address` have the shapes in src/domain/payments.ts.
create table public.orders (
  id uuid primary key,
  number bigint not null unique generated always as identity (start with 1001),
  user_id uuid references public.users on delete set null,
  lines jsonb not null,
  delivery_jmd integer not null default 0,
  total_jmd bigint not null check (total_jmd > 0),
  address jsonb,
  status public.order_status not null default 'pending',
  payment_ref text,
  cancel_reason text check (length(cancel_reason) <= 300),
  reserved_until timestamptz not null default now() + interval '30 minutes',
  created_at timestamptz not null default now(),
  paid_at timestamptz,
  shipped_at timestamptz,
  cancelled_at timestamptz
);
create index on public.orders (user_id, created_at desc);
create index on public.orders (status, created_at);
create unique index on public.orders (user_id) where status = 'pending';

alter table public.orders enable row level security;
grant select on public.orders to authenticated;
create policy "Buyers and staff read" on public.orders for select to authenticated
  using (user_id = (select auth.uid()) or (select private.is_staff()));

create function private.units_in(lines jsonb) returns table (product_id uuid, qty integer)
language sql immutable set search_path = '' as $$
  select "productId", sum(qty)::integer from jsonb_to_recordset(lines) line("productId" uuid, qty integer) group by 1
$$;

-- What each pending order holds. A row counts only until its order's `reserved_until`.
create table private.reservations (
  order_id uuid not null references public.orders on delete cascade,
  product_id uuid not null references public.products on delete cascade,
  qty integer not null check (qty > 0),
  primary key (order_id, product_id)
);
create index on private.reservations (product_id);

-- When each buyer reserved in the last day.
create table private.reservation_log (
  user_id uuid not null references public.users on delete cascade,
  created_at timestamptz not null default now()
);
create index on private.reservation_log (user_id, created_at);

create function private.held_by_others(product uuid, buyer uuid, moment timestamptz) returns integer
language sql stable security definer set search_path = '' as $$
  select coalesce(sum(qty), 0)::integer from private.reservations join public.orders on orders.id = order_id
  where product_id = product and reserved_until > moment and user_id is distinct from buyer
$$;
grant execute on function private.held_by_others to anon, authenticated;

-- The shop as the caller can buy from it. What they hold themselves is still available to them.
create view public.shop_products with (security_invoker) as
  select id, category, name, description, price_jmd, options, photo_urls, created_at,
    greatest(stock - private.held_by_others(id, auth.uid(), now()), 0) as available
  from public.products where published;
grant select on public.shop_products to anon, authenticated;

create function private.lock_products(lines jsonb) returns void
language plpgsql set search_path = '' as $$
begin
  perform from public.products where id = any (array(select product_id from private.units_in(lines)))
  order by id for no key update;
end $$;

-- The lines that can't be bought as the buyer saw them.
create function private.changed_lines(lines jsonb, buyer uuid) returns jsonb
language sql set search_path = '' as $$
  select coalesce(jsonb_agg(judged), '[]') from (
    select line."productId", line.option, coalesce(price_jmd, line."priceJmd") as "priceJmd", available, case
      when (line.option = any (options) or line.option is null and options = '{}') is not true then 'gone'
      when wanted.qty > available then 'stock'
      when price_jmd <> line."priceJmd" then 'price' end as problem
    from jsonb_to_recordset(lines) line("productId" uuid, option text, "priceJmd" integer)
    join private.units_in(lines) wanted on wanted.product_id = line."productId"
    left join public.products on products.id = line."productId" and published
    cross join greatest(stock - private.held_by_others(products.id, buyer, clock_timestamp()), 0) available
  ) judged where problem is not null
$$;

create function private.priced_lines(lines jsonb, out priced jsonb, out subtotal bigint)
language sql stable set search_path = '' as $$
  select
    jsonb_agg(jsonb_build_object('productId', id, 'option', line -> 'option', 'qty', line -> 'qty',
      'priceJmd', price_jmd, 'name', name, 'photoUrl', photo_urls[1]) order by place),
    sum(price_jmd * (line ->> 'qty')::bigint)::bigint
  from jsonb_array_elements(lines) with ordinality requested(line, place)
  join public.products on id = (line ->> 'productId')::uuid
$$;

-- Makes the cart the buyer's one pending order. Sending it again neither holds more nor holds longer.
create function public.reserve_stock(buyer uuid, target uuid, cart jsonb, seen_delivery integer, deliver_to jsonb)
returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  delivery constant integer := (select delivery_jmd from public.shop_settings);
  placed public.orders;
  changes jsonb;
  bill record;
begin
  if not exists (select from public.parishes where name = deliver_to ->> 'parish') then
    raise exception 'parish_required';
  end if;
  perform pg_advisory_xact_lock(hashtextextended('orders:' || buyer, 0));
  perform from public.orders where user_id = buyer and (id = target or status = 'pending') order by id for update;
  select * into placed from public.orders where id = target;
  if found and placed.user_id is distinct from buyer then raise exception 'order_not_found'; end if;
  if placed.status not in ('pending', 'failed') then return '{"state": "paid"}'; end if;
  if private.ended_in_refund(placed) then return '{"state": "refunded"}'; end if;

  perform private.lock_products(cart);
  changes := private.changed_lines(cart, buyer);
  if changes <> '[]' or delivery <> seen_delivery then
    return jsonb_build_object('state', 'changed', 'changes', changes, 'deliveryJmd', delivery);
  end if;
  select * into bill from private.priced_lines(cart);

  if placed.status = 'pending' and placed.reserved_until > clock_timestamp()
    and (placed.lines, placed.delivery_jmd) = (bill.priced, delivery)
  then
    update public.orders set address = deliver_to where id = target;
  else
    if (select count(*) from private.reservation_log
        where user_id = buyer and created_at > now() - interval '1 day') >= 15 then
      raise exception 'too_many_checkouts';
    end if;
    -- Otherwise one unpaid cart could show a small shop as sold out.
    if (select count(*) from private.units_in(cart) join public.products on id = product_id
        where qty >= stock - private.held_by_others(id, buyer, clock_timestamp())) > 4 then
      raise exception 'too_many_sell_outs';
    end if;
    insert into private.reservation_log (user_id) values (buyer);

    update public.orders set status = 'failed' where user_id = buyer and status = 'pending';
    insert into public.orders (id, user_id, lines, delivery_jmd, total_jmd, address)
    values (target, buyer, bill.priced, delivery, bill.subtotal + delivery, deliver_to)
    on conflict (id) do update set status = 'pending', lines = excluded.lines, address = excluded.address,
      delivery_jmd = excluded.delivery_jmd, total_jmd = excluded.total_jmd,
      reserved_until = excluded.reserved_until, created_at = excluded.created_at
      where orders.user_id = buyer
    returning * into strict placed;
    insert into private.reservations select target, * from private.units_in(cart);
  end if;
  return jsonb_build_object('state', 'reserved', 'totalJmd', placed.total_jmd, 'reservedUntil', placed.reserved_until);
end $$;
grant execute on function public.reserve_stock to service_role;

-- Takes all of an order's units, or none. Once its reservation is over, other buyers' come first.
create function private.take_stock(placed public.orders) returns boolean
language plpgsql set search_path = '' as $$
declare
  is_held boolean;
begin
  perform private.lock_products(placed.lines);
  is_held := placed.status = 'pending' and placed.reserved_until > clock_timestamp();
  if exists (
    select from private.units_in(placed.lines) left join public.products on id = product_id
    where (qty <= case
      when is_held then stock
      when published then stock - private.held_by_others(id, placed.user_id, clock_timestamp()) end) is not true
  ) then
    return false;
  end if;
  update public.products set stock = stock - qty from private.units_in(placed.lines) where id = product_id;
  return true;
end $$;

create function private.staff_ids() returns uuid[]
language sql stable set search_path = '' as $$
  select array(select id from public.users where role = 'staff')
$$;

create function private.announce_orders(people uuid[]) returns void
language plpgsql set search_path = '' as $$
begin
  perform private.advance_revision(person, 'orders') from unnest(people) person order by person;
end $$;

create function private.follow_order_status() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  delete from private.reservations where order_id = new.id;
  perform private.announce_orders(
    new.user_id || case when new.status not in ('pending', 'failed') then private.staff_ids() end);
  return null;
end $$;
create trigger follow_order_status after update on public.orders
  for each row when (new.status <> old.status) execute function private.follow_order_status();

-- A deleted account's orders stay. The address stays only while there is a parcel to send.
create function private.detach_order() returns trigger
language plpgsql set search_path = '' as $$
begin
  if new.status = 'pending' then new.status := 'failed'; end if;
  if new.status <> 'paid' then new.address := null; end if;
  return new;
end $$;
create trigger detach_order before update on public.orders
  for each row when (new.user_id is null) execute function private.detach_order();
