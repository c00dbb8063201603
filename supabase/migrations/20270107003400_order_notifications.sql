-- "Orders and listings". None names a product, as a lock screen is seen by others.
create function private.format_money(amount bigint) returns text
language sql stable set search_path = '' as $$
  select 'J$' || to_char(amount, 'FM999,999,999,990')
$$;

create function private.notify_order() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  total constant text := private.format_money(new.total_jmd);
  refund constant text := total || ' is going back to your card.';
begin
  if new.status = 'paid' then
    perform private.notify(private.staff_ids(), 'sale', new.id, 'New order #' || new.number,
      concat_ws(' · ', total, new.address ->> 'parish'));
    return null;
  end if;

  perform private.clear_staff_notice('sale', new.id, new.user_id);
  if new.status = 'shipped' then
    perform private.notify(array[new.user_id], 'order', new.id, 'Your order is on its way',
      format('Order #%s has been sent.', new.number));
  else
    perform private.notify(array[new.user_id], 'order', new.id, format('Order #%s was cancelled', new.number),
      concat_ws(' ', refund, new.cancel_reason), discreet_body => refund);
  end if;
  return null;
end $$;
create trigger notify_order after update on public.orders
  for each row when (new.status <> old.status and new.status in ('paid', 'shipped', 'cancelled'))
  execute function private.notify_order();

create function private.notify_listing() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  if new.status = 'pendingReview' then
    perform private.notify(private.staff_ids(), 'moderation', new.id, 'To review: ' || new.title,
      private.format_money(new.price_jmd) || ' · ' || new.parish);
    return null;
  end if;

  perform private.clear_staff_notice('moderation', new.id, new.seller_id);
  if new.status = 'live' then
    perform private.notify(array[new.seller_id], 'listing', new.id, 'Your dress is live',
      format('Buyers can now see “%s”.', new.title));
  elsif new.status = 'rejected' then
    perform private.notify(array[new.seller_id], 'listing', new.id, 'Your listing needs a change',
      concat_ws(' · ', new.title, new.rejection_reason), discreet_body => new.title);
  elsif new.status = 'removed' and not new.deleted then
    perform private.notify(array[new.seller_id], 'listing', new.id, 'Your listing was removed',
      format('Our team took down “%s”.', new.title));
  end if;
  return null;
end $$;
create trigger notify_listing after update on public.dress_listings
  for each row when (new.status <> old.status
    and ('pendingReview' in (old.status, new.status) or new.status = 'removed' and new.seller_id is not null))
  execute function private.notify_listing();

-- A payer whose approval could not be honoured has usually left the app by then.
create function private.notify_refund() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  perform private.notify(array[new.user_id], new.purpose::text::public.notification_kind, new.target_id,
    private.format_money(new.amount_jmd) || ' is going back to your card',
    new.description || ': ' || case new.refund_reason
      when 'soldOut' then 'it sold out before your payment came through.'
      when 'duplicate' then 'it had already been paid.'
      when 'deleted' then 'the listing has been taken down.'
      else 'the payment no longer matched what was due.' end);
  return null;
end $$;
create trigger notify_refund after update on public.payment_attempts
  for each row when (new.state = 'refundDue' and old.state in ('open', 'abandoned'))
  execute function private.notify_refund();
