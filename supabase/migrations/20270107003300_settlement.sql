-- What the processor says of a card page. The last three are final.
create type public.processor_result as enum ('unpaid', 'processing', 'approved', 'declined', 'cancelled');

-- Each `honour_` function gives the payer what they paid for, or else the reason to refund them.
create function private.honour_order(attempt public.payment_attempts) returns public.refund_reason
language plpgsql set search_path = '' as $$
declare
  placed constant public.orders := (select orders from public.orders where id = attempt.order_id);
begin
  if placed.status not in ('pending', 'failed') then return 'duplicate'; end if;
  if placed.user_id is null then return 'deleted'; end if;
  if (placed.lines, placed.total_jmd) <> (attempt.lines, attempt.amount_jmd) or private.ended_in_refund(placed) then
    return 'changed';
  end if;
  if not private.take_stock(placed) then return 'soldOut'; end if;
  update public.orders set status = 'paid', payment_ref = attempt.processor_ref, paid_at = now() where id = placed.id;
  return null;
end $$;

create function private.honour_listing(attempt public.payment_attempts) returns public.refund_reason
language plpgsql set search_path = '' as $$
begin
  if not exists (select from public.dress_listings where id = attempt.listing_id and status <> 'removed') then
    return 'deleted';
  end if;
  update public.dress_listings set status = 'pendingReview', fee_payment_ref = attempt.processor_ref
  where id = attempt.listing_id and status = 'awaitingFee';
  return case when not found then 'duplicate' end;
end $$;

-- Acts on the processor's word. Any number of callers may bring the same news, in any order.
create function public.settle_payment(attempt_id uuid, result public.processor_result, charged_jmd bigint default null)
returns public.attempt_state
language plpgsql security definer set search_path = '' as $$
declare
  attempt public.payment_attempts := (select unlocked from public.payment_attempts unlocked where id = attempt_id);
  reason public.refund_reason;
  outcome public.attempt_state;
begin
  perform from public.orders where id = attempt.order_id for update;
  perform from public.dress_listings where id = attempt.listing_id for no key update;
  select * into strict attempt from public.payment_attempts where id = attempt_id for update;
  if attempt.state not in ('open', 'abandoned') then return attempt.state; end if;

  if result = 'approved' then
    reason := case
      when charged_jmd is distinct from attempt.amount_jmd then 'changed'
      when attempt.purpose = 'order' then private.honour_order(attempt)
      else private.honour_listing(attempt) end;
  end if;
  outcome := case
    when reason is not null then 'refundDue'
    when result = 'approved' then 'approved'
    when result = 'declined' then 'declined'
    when result = 'cancelled' or attempt.expires_at <= now() then 'abandoned'
    else attempt.state end;

  if attempt.state = 'open' and outcome not in ('open', 'approved') then
    perform public.release_order(attempt.user_id, attempt.order_id);
  end if;
  update public.payment_attempts set state = outcome, refund_reason = reason,
    amount_jmd = coalesce(charged_jmd, amount_jmd),
    due_at = case
      -- The caller refunds it now. The sweep steps in if that fails.
      when outcome = 'refundDue' then now() + interval '1 minute'
      when result = 'processing' or result = 'unpaid' and created_at > now() - interval '2 days' then due_at end
  where id = attempt_id;
  return outcome;
end $$;

create function public.record_refund(attempt_id uuid) returns void
language plpgsql security definer set search_path = '' as $$
declare
  payer uuid;
begin
  update public.payment_attempts set state = 'refunded', refunded_at = now(), due_at = null
  where id = attempt_id and state = 'refundDue' returning user_id into payer;
  if found then perform private.announce_orders(payer || private.staff_ids()); end if;
end $$;

-- Leases attempts for the sweep until its next run. An abandoned one is asked about less as it ages.
create function public.claim_payment_attempts(batch integer) returns setof public.payment_attempts
language sql security definer set search_path = '' as $$
  with due as (
    select id from public.payment_attempts where due_at <= now() order by due_at limit batch for update skip locked)
  update public.payment_attempts attempt
  set due_at = now() + greatest(interval '50 seconds', case when state = 'abandoned' then (now() - created_at) / 10 end)
  from due where attempt.id = due.id
  returning attempt.*
$$;

-- Their stock is already back. One with a card page open waits for the processor's word.
create function public.close_lapsed_orders() returns void
language sql security definer set search_path = '' as $$
  update public.orders set status = 'failed' where id in (
    select id from public.orders
    where status = 'pending' and reserved_until <= now()
      and not exists (select from public.payment_attempts where order_id = orders.id and state = 'open')
    for update skip locked);
  delete from private.reservation_log where created_at < now() - interval '1 day';
$$;

-- Staff may run the sweep ahead of the schedule.
create function public.is_staff_member(person uuid) returns boolean
language sql stable security definer set search_path = '' as $$
  select exists (select from public.users where id = person and role = 'staff')
$$;

grant execute on function public.settle_payment, public.record_refund, public.claim_payment_attempts,
  public.close_lapsed_orders, public.is_staff_member to service_role;

-- Locks a paid order for staff. False if it already has the status that they want for it.
create function private.may_close_order(target uuid, wanted public.order_status) returns boolean
language plpgsql set search_path = '' as $$
declare
  present public.order_status;
begin
  if not private.is_staff() then raise exception 'not_allowed'; end if;
  select status into present from public.orders where id = target for update;
  if not found then raise exception 'order_not_found'; end if;
  if present not in ('paid', wanted) then raise exception 'order_moved_on'; end if;
  return present = 'paid';
end $$;

create function public.ship_order(target uuid) returns void
language plpgsql security definer set search_path = '' as $$
begin
  if not private.may_close_order(target, 'shipped') then return; end if;
  update public.orders set status = 'shipped', shipped_at = now() where id = target;
end $$;

-- Puts the stock back, and leaves the refund for the sweep.
create function public.cancel_order(target uuid, reason text default null) returns void
language plpgsql security definer set search_path = '' as $$
declare
  sold jsonb;
begin
  if not private.may_close_order(target, 'cancelled') then return; end if;
  update public.payment_attempts set state = 'refundDue', refund_reason = 'cancelled', due_at = now()
  where order_id = target and state = 'approved';

  select lines into sold from public.orders where id = target;
  perform private.lock_products(sold);
  update public.products set stock = stock + qty from private.units_in(sold) where id = product_id;
  update public.orders set status = 'cancelled', cancelled_at = now(), cancel_reason = nullif(btrim(reason), '')
  where id = target;
end $$;
grant execute on function public.ship_order, public.cancel_order to authenticated;
