create table public.wishlist_items (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null default auth.uid() references public.users on delete cascade,
  -- No foreign key: the entry stays, no longer `listed`, when the vendor leaves the directory.
  vendor_id uuid not null,
  -- Deletion is final and saving again is normal, so removing only clears this.
  saved boolean not null default true,
  added_at timestamptz not null default now(),
  -- Enough of the vendor to draw offline.
  vendor jsonb not null check (jsonb_typeof(vendor) = 'object' and length(vendor::text) <= 2000),
  listed boolean not null default true,
  edited_ms bigint not null default 0,
  revision bigint not null default 0,
  unique (vendor_id, user_id)
);
alter table public.wishlist_items enable row level security;
grant select,
  insert (id, vendor_id, saved, added_at, vendor, edited_ms),
  update (vendor_id, saved, added_at, vendor, edited_ms)
  on public.wishlist_items to authenticated;
create policy "Owners keep" on public.wishlist_items to authenticated
  using (user_id = (select auth.uid()));

call private.add_plan_table('wishlist_items', 'user_id', '{user_id}');
insert into private.change_kinds (name, table_name, columns, creates, unique_column)
values ('wish', 'wishlist_items', '{vendor_id,saved,added_at,vendor}', true, 'vendor_id');

create function private.limit_wishlist() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  perform private.lock_plan(new.user_id);
  if (select count(*) from public.wishlist_items where user_id = new.user_id) >= 2000 then
    raise exception 'wishlist_full';
  end if;
  return new;
end $$;

create trigger limit_rows before insert on public.wishlist_items
  for each row execute function private.limit_wishlist();

-- Null for a vendor that is not published.
create function private.vendor_copy(vendor public.vendors) returns jsonb
language sql stable set search_path = '' as $$
  select jsonb_build_object(
    'id', vendor.id, 'name', vendor.name, 'category', vendor.category, 'parish', vendor.parish,
    'photo_urls', vendor.photo_urls[1:1], 'avg_rating', vendor.avg_rating,
    'review_count', vendor.review_count, 'price_min_jmd', vendor.price_min_jmd)
  where vendor.published
$$;

-- The device's copy may be old, so it is kept only if the directory no longer has the vendor.
create function private.copy_wished_vendor() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  latest constant jsonb := (select private.vendor_copy(vendors) from public.vendors where id = new.vendor_id);
begin
  new.listed := latest is not null;
  new.vendor := coalesce(latest, new.vendor);
  return new;
end $$;

create trigger copy_vendor before insert or update on public.wishlist_items
  for each row execute function private.copy_wished_vendor();

create function private.refresh_wishlists() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  if private.vendor_copy(new) is distinct from private.vendor_copy(old) then
    perform private.lock_plan(user_id) from public.wishlist_items
    where vendor_id = old.id and saved order by user_id;
    -- Any write takes a fresh copy.
    update public.wishlist_items set vendor = vendor where vendor_id = old.id and saved;
  end if;
  return null;
end $$;

create trigger refresh_wishlists after update or delete on public.vendors
  for each row execute function private.refresh_wishlists();
