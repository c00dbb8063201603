create extension if not exists unaccent with schema extensions;

create type public.vendor_category as enum (
  'venue', 'catering', 'music', 'cake', 'decor', 'makeup', 'planner', 'minister', 'florist',
  'photographer', 'other');

create table public.vendors (
  id uuid primary key default gen_random_uuid(),
  name text not null check (length(btrim(name)) > 0 and length(name) <= 120),
  category public.vendor_category not null,
  parish text not null references public.parishes,
  town text check (length(town) <= 80),
  description text not null default '' check (length(description) <= 4000),
  price_min_jmd integer check (price_min_jmd >= 0),
  price_max_jmd integer check (price_max_jmd >= 0),
  photo_urls text[] not null default '{}'
    check (cardinality(photo_urls) <= 30 and private.are_photo_paths(photo_urls)),

  -- Each contact becomes a link, so each has one safe form.
  phone text check (phone ~ '^\+[1-9]\d{7,14}$'),
  whatsapp text check (whatsapp ~ '^\+[1-9]\d{7,14}$'),
  email text check (length(email) <= 254 and email ~ '^[\w.+''-]+@[\w-]+(\.[\w-]+)+$'),
  website text check (length(website) <= 300 and website ~* '^https?://\S+$'),
  instagram text check (instagram ~ '^[A-Za-z0-9._]{1,30}$'),

  avg_rating double precision not null default 0 check (avg_rating between 0 and 5),
  review_count integer not null default 0 check (review_count >= 0),
  published boolean not null default false,
  created_at timestamptz not null default now(),
  constraint price_range_reversed check (price_min_jmd <= price_max_jmd)
);
create index on public.vendors (parish);
create index on public.vendors (name, id);

alter table public.vendors enable row level security;
grant select on public.vendors to anon, authenticated;
grant delete,
  insert (id, name, category, parish, town, description, price_min_jmd, price_max_jmd, photo_urls,
    phone, whatsapp, email, website, instagram, published),
  update (name, category, parish, town, description, price_min_jmd, price_max_jmd, photo_urls,
    phone, whatsapp, email, website, instagram, published)
  on public.vendors to authenticated;
create policy "Everyone reads the published" on public.vendors for select to anon, authenticated
  using (published);
create policy "Staff keep" on public.vendors to authenticated using ((select private.is_staff()));

-- Text as a search compares it: no case, accents or apostrophes.
create function private.fold(words text) returns text
language sql immutable security definer set search_path = '' as $$
  select lower(translate(extensions.unaccent('extensions.unaccent', words), '''’', ''))
$$;
grant execute on function private.fold to anon, authenticated;
