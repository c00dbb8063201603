create type public.dress_condition as enum ('new', 'likeNew', 'good', 'fair');
create type public.listing_status as enum (
  'awaitingFee', 'pendingReview', 'live', 'sold', 'rejected', 'removed');

create table public.dress_listings (
  id uuid primary key default gen_random_uuid(),
  seller_id uuid default auth.uid() references public.users on delete set null,
  title text not null check (length(btrim(title)) > 0 and length(title) <= 120),
  designer text check (length(designer) <= 80),
  size text not null check (length(btrim(size)) > 0 and length(size) <= 20),
  condition public.dress_condition not null,
  price_jmd integer not null check (price_jmd between 1000 and 2000000),
  description text not null default '' check (length(description) <= 4000),
  photo_urls text[] not null check (cardinality(photo_urls) between 1 and 8),
  parish text not null references public.parishes,
  status public.listing_status not null default 'awaitingFee',
  fee_payment_ref text,
  -- Goes up with each edit, so that a review can name what was seen.
  version integer not null default 1,
  -- Stays until approval, so that whoever reviews it next can see what was asked for.
  rejection_reason text check (length(rejection_reason) <= 300),
  -- Tells a listing that its seller deleted from one that staff removed.
  deleted boolean not null default false check (not deleted or status = 'removed'),
  -- Folded just as the app folds what is typed.
  search_text text not null generated always as (lower(regexp_replace(normalize(
    title || ' ' || coalesce(designer, '') || ' size ' || size || ' ' || replace(parish, 'St ', 'St Saint ')
    || ' ' || description, nfd), '[\u0300-\u036f''’]', '', 'g'))) stored,
  submitted_at timestamptz not null default now(),
  created_at timestamptz not null default now(),
  -- Going live shows these files to everyone, so they must be the seller's own.
  constraint photos_not_own
    check (seller_id is null or private.are_photo_paths(photo_urls, seller_id || '/'))
);
create index on public.dress_listings (seller_id);
create index on public.dress_listings (parish);
create index on public.dress_listings (created_at desc, id) where status = 'live';
create index on public.dress_listings (submitted_at, id) where status = 'pendingReview';

alter table public.dress_listings enable row level security;
grant select (id, seller_id, title, designer, size, condition, price_jmd, description, photo_urls,
  parish, status, version, rejection_reason, deleted, search_text, submitted_at, created_at)
  on public.dress_listings to anon, authenticated;
create policy "Everyone reads the live" on public.dress_listings for select to anon, authenticated
  using (status = 'live');
create policy "Sellers and staff read the rest" on public.dress_listings for select to authenticated
  using (seller_id = (select auth.uid()) or (select private.is_staff()));

create function private.remove_orphaned_listing() returns trigger
language plpgsql set search_path = '' as $$
begin
  new.status := 'removed';
  new.description := '';
  return new;
end $$;

create trigger remove_orphaned_listing before update of seller_id on public.dress_listings
  for each row when (new.seller_id is null) execute function private.remove_orphaned_listing();

create function public.seller_name(listing_id uuid) returns text
language sql stable security definer set search_path = '' as $$
  select seller.display_name
  from public.dress_listings listing join public.users seller on seller.id = listing.seller_id
  where listing.id = listing_id
    and (listing.status = 'live' or seller.id = auth.uid() or private.is_staff())
$$;
grant execute on function public.seller_name to anon, authenticated;

-- The statuses of the listings that show a file. Row-level security would rule out the index.
create index on public.dress_listings using gin (photo_urls);
create function private.statuses_showing(file_name text) returns public.listing_status[]
language sql stable security definer set search_path = '' as $$
  select array(
    select status from public.dress_listings where photo_urls @> array[private.photo_of(file_name)])
$$;
grant execute on function private.statuses_showing to anon, authenticated;

create policy "Everyone sees live dresses" on storage.objects for select to anon, authenticated
  using (bucket_id = 'dresses' and 'live' = any (private.statuses_showing(name)));
create policy "Sellers and staff see the rest" on storage.objects for select to authenticated
  using (bucket_id = 'dresses'
    and (starts_with(name, (select auth.uid()) || '/') or (select private.is_staff())));
