create table public.reviews (
  id uuid primary key default gen_random_uuid(),
  vendor_id uuid not null references public.vendors on delete cascade,
  user_id uuid not null references public.users on delete cascade,
  rating integer not null check (rating between 1 and 5),
  text text not null check (length(btrim(text, E' \t\r\n')) >= 10 and length(text) <= 1000),
  -- Set by staff. Its author can still read it, but neither editing nor deleting undoes it.
  hidden boolean not null default false,
  created_at timestamptz not null default now(),
  unique (user_id, vendor_id)
);
create index on public.reviews (vendor_id, created_at, id);

-- Everyone else reads through `vendor_reviews`, which gives no user ids.
alter table public.reviews enable row level security;
grant select, delete on public.reviews to authenticated;
create policy "Authors read" on public.reviews for select to authenticated
  using (user_id = (select auth.uid()));
create policy "Authors withdraw" on public.reviews for delete to authenticated
  using (user_id = (select auth.uid()) and not hidden);

create function private.tally_reviews() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  -- Counting after the lock takes in any review that was committed while waiting for it.
  perform from public.vendors where id in (select vendor_id from changed) order by id for no key update;
  update public.vendors set (avg_rating, review_count) = (
    select coalesce(round(avg(rating), 4), 0), count(*) from public.reviews
    where vendor_id = vendors.id and not hidden)
  where id in (select vendor_id from changed);
  return null;
end $$;

create trigger tally_added after insert on public.reviews
  referencing new table as changed execute function private.tally_reviews();
create trigger tally_edited after update on public.reviews
  referencing new table as changed execute function private.tally_reviews();
create trigger tally_removed after delete on public.reviews
  referencing old table as changed execute function private.tally_reviews();

-- Writes the caller's one review of a vendor that they have hired.
create function public.save_review(vendor uuid, rating integer, text text) returns void
language plpgsql security definer set search_path = '' as $$
begin
  perform private.require_good_standing();
  if not exists (select from public.vendors where id = vendor and published) then
    raise exception 'review_vendor_gone';
  end if;
  if not exists (
    select from public.budget_items item
    where item.wedding_id = private.my_wedding_id() and item.vendor_id = save_review.vendor) then
    raise exception 'review_needs_hire';
  end if;

  insert into public.reviews (vendor_id, user_id, rating, text) values (vendor, auth.uid(), rating, text)
  on conflict (user_id, vendor_id) do update set rating = excluded.rating, text = excluded.text;
end $$;
grant execute on function public.save_review to authenticated;

-- Newest first, from after the last one seen.
create function public.vendor_reviews(
  vendor uuid, take integer, after_time timestamptz default 'infinity', after_id uuid default null)
returns table (id uuid, author_name text, mine boolean, rating integer, text text, created_at timestamptz)
language sql stable security definer set search_path = '' as $$
  select id, private.public_name(user_id), (user_id = auth.uid()) is true, rating, text, created_at
  from public.reviews
  where vendor_id = vendor and not hidden and (created_at, id) < (after_time, after_id)
    and exists (select from public.vendors where vendors.id = vendor and published)
  order by created_at desc, id desc
  limit least(take, 100)
$$;
grant execute on function public.vendor_reviews to anon, authenticated;

create function private.review_evidence(target uuid) returns table (author_id uuid, evidence jsonb)
language sql stable set search_path = '' as $$
  select user_id, jsonb_build_object(
    'authorName', private.public_name(user_id), 'vendorId', vendor_id, 'vendorName', vendors.name,
    'rating', rating, 'text', text)
  from public.reviews join public.vendors on vendors.id = vendor_id
  where reviews.id = target and published and not hidden
$$;
