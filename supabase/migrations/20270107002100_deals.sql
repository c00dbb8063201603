create table public.deals (
  id uuid primary key default gen_random_uuid(),
  vendor_id uuid not null references public.vendors on delete cascade,
  title text not null check (length(btrim(title)) > 0 and length(title) <= 120),
  terms text not null default '' check (length(terms) <= 1000),
  code text check (length(btrim(code)) > 0 and length(code) <= 30),
  starts_at date not null,
  ends_at date not null check (isfinite(ends_at)),
  exclusive boolean not null default false,
  published boolean not null default false,
  created_at timestamptz not null default now(),
  constraint deal_dates_reversed check (starts_at <= ends_at)
);
create index on public.deals (vendor_id);
create index on public.deals (ends_at, id) where published;

create function private.is_running(deal public.deals, moment timestamptz default now()) returns boolean
language sql stable set search_path = '' as $$
  select deal.published and private.jamaica_date(moment) between deal.starts_at and deal.ends_at
$$;
grant execute on function private.is_running to anon, authenticated;

alter table public.deals enable row level security;
grant select on public.deals to anon, authenticated;
grant delete,
  insert (id, vendor_id, title, terms, code, starts_at, ends_at, exclusive, published),
  update (vendor_id, title, terms, code, starts_at, ends_at, exclusive, published)
  on public.deals to authenticated;
create policy "Everyone reads the running" on public.deals for select to anon, authenticated
  using (private.is_running(deals)
    and (select vendors.published from public.vendors where vendors.id = vendor_id));
create policy "Staff keep" on public.deals to authenticated using ((select private.is_staff()));

-- What couples see, whoever asks: those ending soonest first, from the one after the last seen.
create function public.running_deals(
  take integer, vendor uuid default null, after_end date default null, after_id uuid default null)
returns table (
  id uuid, title text, terms text, code text, ends_at date, exclusive boolean, vendor_id uuid,
  vendor_name text, category public.vendor_category, parish text, photo_urls text[])
language sql stable set search_path = '' as $$
  select deal.id, deal.title, deal.terms, deal.code, deal.ends_at, deal.exclusive, deal.vendor_id,
    vendors.name, vendors.category, vendors.parish, vendors.photo_urls[:1]
  from public.deals deal join public.vendors on vendors.id = deal.vendor_id and vendors.published
  where private.is_running(deal)
    -- Lets the index pass over every deal that has ended.
    and deal.published and deal.ends_at >= coalesce(after_end, private.jamaica_date())
    and (after_id is null or (deal.ends_at, deal.id) > (after_end, after_id))
    and (vendor is null or deal.vendor_id = vendor)
  order by deal.ends_at, deal.id limit least(take, 100)
$$;
grant execute on function public.running_deals to anon, authenticated;
