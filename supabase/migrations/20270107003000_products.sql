create type public.product_category as enum (
  'dresses', 'robes', 'brideSquad', 'partySupplies', 'accessories', 'honeymoon', 'favours', 'gifts',
  'lingerie');

create function private.are_option_names(options text[]) returns boolean
language sql immutable set search_path = '' as $$
  select count(distinct name) filter (where length(btrim(name)) > 0 and length(name) <= 40) = count(*)
  from unnest(options) name
$$;
grant execute on function private.are_option_names to authenticated;

create table public.products (
  id uuid primary key default gen_random_uuid(),
  category public.product_category not null,
  name text not null check (length(btrim(name)) > 0 and length(name) <= 120),
  description text not null default '' check (length(description) <= 4000),
  price_jmd integer not null check (price_jmd between 1 and 10000000),
  options text[] not null default '{}' check (cardinality(options) <= 30 and private.are_option_names(options)),
  -- Units not yet sold. A reservation leaves it alone, so a lapsed one has nothing to put back.
  stock integer not null default 0 check (stock >= 0),
  photo_urls text[] not null default '{}'
    check (cardinality(photo_urls) <= 30 and private.are_photo_paths(photo_urls)),
  published boolean not null default false,
  created_at timestamptz not null default now()
);
create index on public.products (category, created_at desc, id);
create index on public.products (created_at desc, id);

alter table public.products enable row level security;
grant select on public.products to anon, authenticated;
grant delete,
  insert (id, category, name, description, price_jmd, options, stock, photo_urls, published),
  update (category, name, description, price_jmd, options, stock, photo_urls, published)
  on public.products to authenticated;
create policy "Everyone reads the published" on public.products for select to anon, authenticated
  using (published);
create policy "Staff keep" on public.products to authenticated using ((select private.is_staff()));

-- Always one row.
create table public.shop_settings (
  id boolean primary key default true check (id),
  listing_fee_jmd integer not null default 1500 check (listing_fee_jmd between 0 and 1000000),
  delivery_jmd integer not null default 0 check (delivery_jmd between 0 and 1000000),
  delivery_note text check (length(delivery_note) <= 200)
);
insert into public.shop_settings default values;

alter table public.shop_settings enable row level security;
grant select on public.shop_settings to anon, authenticated;
grant update (listing_fee_jmd, delivery_jmd, delivery_note) on public.shop_settings to authenticated;
create policy "Everyone reads" on public.shop_settings for select to anon, authenticated using (true);
create policy "Staff set" on public.shop_settings for update to authenticated using ((select private.is_staff()));
