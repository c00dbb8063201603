create table public.real_weddings (
  id uuid primary key default gen_random_uuid(),
  title text not null check (length(btrim(title)) > 0 and length(title) <= 120),
  parish text not null references public.parishes,
  date date not null check (isfinite(date)),
  story text not null default '' check (length(story) <= 4000),
  photo_urls text[] not null default '{}'
    check (cardinality(photo_urls) <= 30 and private.are_photo_paths(photo_urls)),
  vendor_ids uuid[] not null default '{}' check (cardinality(vendor_ids) <= 30),
  published boolean not null default false,
  created_at timestamptz not null default now()
);
create index on public.real_weddings (parish);
create index on public.real_weddings (date, id) where published;

-- A row's credits may name unpublished vendors, so all but staff read through the function below.
alter table public.real_weddings enable row level security;
grant select on public.real_weddings to anon, authenticated;
grant delete,
  insert (id, title, parish, date, story, photo_urls, vendor_ids, published),
  update (title, parish, date, story, photo_urls, vendor_ids, published)
  on public.real_weddings to authenticated;
create policy "Staff keep" on public.real_weddings to authenticated using ((select private.is_staff()));

-- Latest first, from the one after the last seen, each crediting only its published vendors.
create function public.published_weddings(
  take integer, wedding uuid default null, vendor uuid default null,
  after_date date default null, after_id uuid default null)
returns table (id uuid, title text, parish text, date date, story text, photo_urls text[], vendor_ids uuid[])
language sql stable security definer set search_path = '' as $$
  select shown.id, shown.title, shown.parish, shown.date, shown.story, shown.photo_urls, array(
    select vendors.id from public.vendors where vendors.id = any (shown.vendor_ids) and vendors.published
    order by array_position(shown.vendor_ids, vendors.id))
  from public.real_weddings shown
  where shown.published
    and (wedding is null or shown.id = wedding)
    and (vendor is null
      or (select id from public.vendors where id = vendor and published) = any (shown.vendor_ids))
    and (after_id is null or (shown.date, shown.id) < (after_date, after_id))
  order by shown.date desc, shown.id desc limit least(take, 100)
$$;
grant execute on function public.published_weddings to anon, authenticated;
