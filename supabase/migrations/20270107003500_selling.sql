-- Every photo that a listing has ever named. Phones cache by path, so a new file under an old name
-- would show staff one picture and buyers another.
create table private.listed_photos (
  path text primary key,
  seller_id uuid not null references public.users on delete cascade
);
create index on private.listed_photos (seller_id);

-- Why the caller can't upload another dress photo, or null. Storage's own refusal gives no reason.
create function public.dress_upload_refusal() returns text
language sql stable security definer set search_path = '' as $$
  select case
    -- A deleted account's token works for up to an hour.
    when not exists (select from public.users where id = auth.uid()) then 'account_deleted'
    when (select suspended from public.users where id = auth.uid()) then 'account_suspended'
    -- A photo is two files. The range is the caller's folder, in a form that Storage's index serves.
    when (select count(*) from storage.objects where bucket_id = 'dresses'
          and name collate "C" >= auth.uid() || '/' and name collate "C" < auth.uid() || '0') >= 2 * 300
      then 'photo_store_full:300'
  end
$$;
grant execute on function public.dress_upload_refusal to authenticated;

create function private.may_add_dress_photo(file_name text) returns boolean
language sql stable security definer set search_path = '' as $$
  select starts_with(file_name, auth.uid() || '/')
    and public.dress_upload_refusal() is null
    and not exists (select from private.listed_photos where path = private.photo_of(file_name))
$$;
grant execute on function private.may_add_dress_photo to authenticated;

create policy "Sellers add dress photos" on storage.objects for insert to authenticated
  with check (bucket_id = 'dresses' and private.may_add_dress_photo(name));
create policy "Sellers and staff remove unlisted dress photos" on storage.objects for delete to authenticated
  using (bucket_id = 'dresses' and private.statuses_showing(name) <@ '{removed}' and not private.is_reported_photo(name)
    and (starts_with(name, (select auth.uid()) || '/') or (select private.is_staff())));

-- Each photo must be the caller's, and already stored beside its thumbnail.
create function private.claim_photos(paths text[]) returns void
language plpgsql set search_path = '' as $$
begin
  if not private.are_photo_paths(paths, auth.uid() || '/') or 2 * cardinality(paths) <> (
    select count(*) from storage.objects
    where bucket_id = 'dresses'
      and name = any (paths || array(select regexp_replace(path, '\.\w+$', '.thumb\&') from unnest(paths) path)))
  then raise exception 'photo_missing'; end if;
  insert into private.listed_photos select unnest(paths), auth.uid() on conflict do nothing;
end $$;

create function private.require_room_to_list() returns void
language plpgsql set search_path = '' as $$
declare
  unsold integer;
  today integer;
begin
  select count(*) filter (where status not in ('sold', 'removed')),
    count(*) filter (where created_at > now() - interval '1 day')
  into unsold, today from public.dress_listings where seller_id = auth.uid();
  if unsold >= 20 then raise exception 'too_many_listings:20'; end if;
  if today >= 40 then raise exception 'too_many_listings_today'; end if;
end $$;

create function private.lock_own_listing(target uuid) returns public.dress_listings
language plpgsql set search_path = '' as $$
declare
  listing public.dress_listings;
begin
  select * into listing from public.dress_listings where id = target and seller_id = auth.uid() for no key update;
  if not found then raise exception 'listing_not_found'; end if;
  return listing;
end $$;

create function private.edit_listing(target uuid, edit public.dress_listings) returns void
language plpgsql set search_path = '' as $$
declare
  stored constant public.dress_listings := private.lock_own_listing(target);
  needs_review constant boolean :=
    (edit.title, edit.designer, edit.size, edit.condition, edit.description, edit.photo_urls, edit.parish)
    is distinct from
    (stored.title, stored.designer, stored.size, stored.condition, stored.description, stored.photo_urls, stored.parish);
begin
  if stored.status in ('sold', 'removed') then raise exception 'listing_closed'; end if;
  if not needs_review and edit.price_jmd = stored.price_jmd then
    if stored.status = 'rejected' then raise exception 'listing_unchanged'; end if;
    return;
  end if;

  update public.dress_listings set
    title = edit.title, designer = edit.designer, size = edit.size, condition = edit.condition,
    price_jmd = edit.price_jmd, description = edit.description, photo_urls = edit.photo_urls, parish = edit.parish,
    version = version + 1,
    status = case when status = 'rejected' or status = 'live' and needs_review then 'pendingReview' else status end
  where id = target;
end $$;

-- Creates or edits, reading only a seller's own fields from `details`. The client makes the id, so
-- sending it again changes nothing.
create function public.save_listing(target uuid, details jsonb) returns public.listing_status
language plpgsql security definer set search_path = '' as $$
declare
  edit constant public.dress_listings := jsonb_populate_record(null::public.dress_listings, details);
begin
  perform private.require_good_standing();
  -- One at a time for each seller, so that the limit holds.
  perform pg_advisory_xact_lock(hashtextextended('listings:' || auth.uid(), 0));
  perform private.claim_photos(edit.photo_urls);

  if exists (select from public.dress_listings where id = target) then
    perform private.edit_listing(target, edit);
  else
    perform private.require_room_to_list();
    insert into public.dress_listings (id, title, designer, size, condition, price_jmd, description, photo_urls, parish)
    values (target, edit.title, edit.designer, edit.size, edit.condition, edit.price_jmd, edit.description,
      edit.photo_urls, edit.parish);
  end if;
  return (select status from public.dress_listings where id = target);
end $$;

-- A dress can sell while an edit has it back in review.
create function public.mark_listing_sold(target uuid) returns void
language plpgsql security definer set search_path = '' as $$
begin
  if (private.lock_own_listing(target)).status not in ('live', 'pendingReview', 'sold') then
    raise exception 'listing_not_on_sale';
  end if;
  update public.dress_listings set status = 'sold' where id = target;
end $$;

-- The row stays, as threads about the dress still show its title.
create function public.delete_listing(target uuid) returns void
language plpgsql security definer set search_path = '' as $$
begin
  perform private.lock_own_listing(target);
  update public.dress_listings set status = 'removed', deleted = true, description = '' where id = target;
end $$;

-- Approves, or with a `reason` rejects, the version that the reviewer saw and no other.
create function public.review_listing(target uuid, seen_version integer, reason text default null) returns void
language plpgsql security definer set search_path = '' as $$
declare
  verdict constant public.listing_status := case when reason is null then 'live' else 'rejected' end;
  listing public.dress_listings;
begin
  if not private.is_staff() then raise exception 'not_allowed'; end if;
  if reason !~ '\S' then raise exception 'rejection_reason_required'; end if;
  select * into listing from public.dress_listings where id = target for no key update;
  if not found then raise exception 'listing_not_found'; end if;
  if listing.version is distinct from seen_version then raise exception 'listing_changed'; end if;
  if listing.status = verdict then return; end if;
  if listing.status <> 'pendingReview' then raise exception 'listing_not_in_review'; end if;
  if verdict = 'live' and (select suspended from public.users where id = listing.seller_id) then
    raise exception 'seller_stopped';
  end if;
  update public.dress_listings set status = verdict, rejection_reason = reason where id = target;
end $$;

grant execute on function public.save_listing, public.mark_listing_sold, public.delete_listing,
  public.review_listing to authenticated;

create function private.join_review_queue() returns trigger
language plpgsql set search_path = '' as $$
begin
  new.submitted_at := now();
  return new;
end $$;
create trigger join_review_queue before update of status on public.dress_listings
  for each row when (new.status = 'pendingReview' and old.status <> 'pendingReview')
  execute function private.join_review_queue();

create function private.announce_listing_change() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  perform private.advance_revision(person, 'dresses')
  from unnest(new.seller_id || case when 'pendingReview' in (old.status, new.status) then private.staff_ids() end) person
  order by person;
  return null;
end $$;
create trigger announce_listing_change after insert or update on public.dress_listings
  for each row execute function private.announce_listing_change();
