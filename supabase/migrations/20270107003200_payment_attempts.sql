create type public.payment_purpose as enum ('order', 'listing');
-- `abandoned` is our word, not the processor's: its card page may still be paid.
create type public.attempt_state as enum ('open', 'abandoned', 'declined', 'approved', 'refundDue', 'refunded');
create type public.refund_reason as enum ('cancelled', 'soldOut', 'duplicate', 'deleted', 'changed');

-- One row for each card page. Its id is the processor's idempotency key.
create table public.payment_attempts (
  id uuid primary key default gen_random_uuid(),
  user_id uuid references public.users on delete set null,
  purpose public.payment_purpose not null,
  order_id uuid references public.orders,
  listing_id uuid references public.dress_listings on delete set null,
  target_id uuid generated always as (coalesce(order_id, listing_id)) stored,
  description text not null,
  amount_jmd bigint not null check (amount_jmd > 0),
  -- The order as it stood, since its buyer may go back and change it.
  lines jsonb,
  state public.attempt_state not null default 'open',
  refund_reason public.refund_reason,
  processor_ref text,
  page_url text,
  -- When the sweep should next ask about it, or try its refund. Null once nothing can change.
  due_at timestamptz,
  expires_at timestamptz not null default now() + interval '30 minutes',
  created_at timestamptz not null default clock_timestamp(),
  refunded_at timestamptz
);
create unique index on public.payment_attempts (purpose, target_id) where state = 'open';
create unique index on public.payment_attempts (purpose, target_id) where state = 'approved';
create index on public.payment_attempts (target_id, created_at);
create index on public.payment_attempts (user_id, created_at);
create index on public.payment_attempts (order_id);
create index on public.payment_attempts (listing_id);
create index on public.payment_attempts (due_at) where due_at is not null;
create index on public.payment_attempts (created_at) where state in ('refundDue', 'refunded');

alter table public.payment_attempts enable row level security;
grant select (id, user_id, purpose, order_id, listing_id, description, amount_jmd, state, refund_reason,
  processor_ref, created_at, refunded_at) on public.payment_attempts to authenticated;
create policy "Payers and staff read" on public.payment_attempts for select to authenticated
  using (user_id = (select auth.uid()) or (select private.is_staff()));

create function private.abandon_order_attempt() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  update public.payment_attempts set state = 'abandoned' where order_id = new.id and state = 'open';
  return null;
end $$;
create trigger abandon_order_attempt after update on public.orders
  for each row when (old.status = 'pending' and new.status <> 'pending')
  execute function private.abandon_order_attempt();

-- Such an order stays as the record of its refund, and its cart goes on under a new id.
create function private.ended_in_refund(placed public.orders) returns boolean
language sql stable set search_path = '' as $$
  select placed.status = 'failed'
    and exists (select from public.payment_attempts where order_id = placed.id and refund_reason is not null)
$$;

-- How paying for the payer's own order or listing stands, and the attempts that could yet change that.
create function public.payment_standing(payer uuid, kind public.payment_purpose, target uuid) returns jsonb
language plpgsql stable security definer set search_path = '' as $$
declare
  status constant text := case kind
    when 'order' then (select orders.status::text from public.orders where id = target and user_id = payer)
    else (select listing.status::text from public.dress_listings listing
          where id = target and seller_id = payer and listing.status <> 'removed') end;
  latest constant public.attempt_state := (
    select state from public.payment_attempts where purpose = kind and target_id = target
    order by created_at desc limit 1);
begin
  if status is null then return null; end if;
  return jsonb_build_object(
    'state', case
      when status not in ('pending', 'failed', 'awaitingFee') then 'paid'
      when status = 'pending' then 'unpaid'
      when latest = 'declined' then 'declined'
      when latest in ('refundDue', 'refunded') then 'refunded'
      when latest = 'abandoned' or status = 'failed' then 'abandoned'
      else 'unpaid' end,
    'unsettled', array(
      select attempt from public.payment_attempts attempt
      where purpose = kind and target_id = target and state in ('open', 'abandoned') and due_at is not null
      order by created_at desc limit 5));
end $$;

create function private.open_order_attempt(payer uuid, target uuid) returns jsonb
language plpgsql set search_path = '' as $$
declare
  placed public.orders;
begin
  select * into placed from public.orders where id = target and user_id = payer for update;
  if not found then raise exception 'order_not_found'; end if;
  if placed.status not in ('pending', 'failed') then return '{"state": "paid"}'; end if;
  if placed.status = 'failed' or placed.reserved_until <= now() then raise exception 'reservation_lapsed'; end if;

  insert into public.payment_attempts (user_id, purpose, order_id, description, amount_jmd, lines, expires_at, due_at)
  values (payer, 'order', target, 'Order #' || placed.number, placed.total_jmd, placed.lines, placed.reserved_until, now())
  on conflict do nothing;
  return null;
end $$;

create function private.open_listing_attempt(payer uuid, target uuid, seen_fee integer) returns jsonb
language plpgsql set search_path = '' as $$
declare
  fee constant integer := (select listing_fee_jmd from public.shop_settings);
  listing public.dress_listings;
begin
  select * into listing from public.dress_listings
  where id = target and seller_id = payer and status <> 'removed' for no key update;
  if not found then raise exception 'listing_not_found'; end if;
  if listing.status <> 'awaitingFee' then return '{"state": "paid"}'; end if;
  if (select suspended from public.users where id = payer) then raise exception 'account_suspended'; end if;
  if fee = 0 then
    update public.dress_listings set status = 'pendingReview' where id = target;
    return '{"state": "paid"}';
  end if;
  if fee is distinct from seen_fee then return jsonb_build_object('state', 'changed', 'feeJmd', fee); end if;

  update public.payment_attempts set state = 'abandoned' where listing_id = target and state = 'open' and amount_jmd <> fee;
  insert into public.payment_attempts (user_id, purpose, listing_id, description, amount_jmd, due_at)
  values (payer, 'listing', target, 'Dress listing fee', fee, now())
  on conflict do nothing;
  return null;
end $$;

-- Gives the one open attempt, new or not, unless there is an answer that needs no card page.
create function public.open_payment(
  payer uuid, kind public.payment_purpose, target uuid, has_processor boolean, seen_fee integer default null)
returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  answer constant jsonb := case kind
    when 'order' then private.open_order_attempt(payer, target)
    else private.open_listing_attempt(payer, target, seen_fee) end;
begin
  if answer is not null then return jsonb_build_object('answer', answer); end if;
  if not has_processor then raise exception 'payments_not_set_up'; end if;
  -- Unlimited card pages would suit someone trying out stolen cards.
  if (select count(*) from public.payment_attempts
      where user_id = payer and created_at > now() - interval '1 day') > 30 then
    raise exception 'too_many_checkouts';
  end if;
  return (
    select jsonb_build_object('attempt', attempt) from public.payment_attempts attempt
    where purpose = kind and target_id = target and state = 'open');
end $$;

-- The first page recorded stands, so a double tap shows one page even if the processor made two.
create function public.record_card_page(attempt uuid, reference text, url text) returns text
language sql security definer set search_path = '' as $$
  update public.payment_attempts set processor_ref = coalesce(processor_ref, reference), page_url = coalesce(page_url, url)
  where id = attempt returning page_url
$$;

create function public.release_order(buyer uuid, target uuid) returns void
language sql security definer set search_path = '' as $$
  update public.orders set status = 'failed' where id = target and user_id = buyer and status = 'pending'
$$;

grant execute on function public.payment_standing, public.open_payment, public.record_card_page,
  public.release_order to service_role;
