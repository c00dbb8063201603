-- Set by staff, to stop a user from posting and messaging.
alter table public.users add column suspended boolean not null default false;

create function private.require_good_standing() returns void
language plpgsql stable security definer set search_path = '' as $$
begin
  if (select suspended from public.users where id = auth.uid()) then
    raise exception 'account_suspended';
  end if;
end $$;
grant execute on function private.require_good_standing to authenticated;

create table public.blocks (
  blocker_id uuid not null default auth.uid() references public.users on delete cascade,
  blocked_id uuid not null references public.users on delete cascade,
  primary key (blocker_id, blocked_id),
  check (blocker_id <> blocked_id)
);
create index on public.blocks (blocked_id);
alter table public.blocks enable row level security;
grant select, insert (blocked_id), delete on public.blocks to authenticated;
create policy "Blockers keep" on public.blocks to authenticated using (blocker_id = (select auth.uid()));

create type public.report_kind as enum ('thread', 'listing', 'review');
create type public.report_reason as enum ('scam', 'abuse', 'spam', 'other');
create type public.report_status as enum ('open', 'dismissed', 'upheld');

-- `evidence` is a copy, so a report outlasts its target and both accounts.
create table public.reports (
  id uuid primary key,
  kind public.report_kind not null,
  target_id uuid not null,
  reporter_id uuid references public.users on delete set null,
  author_id uuid references public.users on delete set null,
  reason public.report_reason not null,
  note text check (length(note) <= 1000),
  evidence jsonb not null,
  status public.report_status not null default 'open',
  created_at timestamptz not null default now()
);
create index on public.reports (target_id);
create index on public.reports (reporter_id, created_at);
create index on public.reports (author_id);
alter table public.reports enable row level security;
grant select on public.reports to authenticated;
create policy "Staff read" on public.reports for select to authenticated using ((select private.is_staff()));

-- What others see of a user.
create function private.public_name(person uuid) returns text
language sql stable set search_path = '' as $$
  select coalesce((select display_name from public.users where id = person), 'Irie Do member')
$$;

-- Each kind of report has a `<kind>_evidence`, which gives no row unless the caller may see the target.
create function private.listing_evidence(target uuid) returns table (author_id uuid, evidence jsonb)
language sql stable set search_path = '' as $$
  select seller_id, jsonb_build_object(
    'authorName', private.public_name(seller_id), 'title', title, 'designer', designer,
    'description', description, 'priceJmd', price_jmd, 'photoUrls', photo_urls)
  from public.dress_listings where id = target and status = 'live'
$$;

-- A stored file never changes, so a report keeps its copy of a photo by keeping the file.
create index on public.reports using gin ((evidence -> 'photoUrls'));
create function private.is_reported_photo(file_name text) returns boolean
language sql stable security definer set search_path = '' as $$
  select exists (select from public.reports where evidence -> 'photoUrls' ? private.photo_of(file_name))
$$;
grant execute on function private.is_reported_photo to authenticated;

-- The client makes the id, so sending it again changes nothing.
create function public.file_report(
  id uuid, kind public.report_kind, target uuid, reason public.report_reason, note text default null)
returns void
language plpgsql security definer set search_path = '' as $$
declare
  author uuid;
  copied jsonb;
begin
  if (select count(*) from public.reports
      where reporter_id = auth.uid() and created_at > now() - interval '1 day') >= 30 then
    raise exception 'too_many_reports';
  end if;
  execute format('select * from private.%I($1)', kind || '_evidence') into author, copied using target;
  if copied is null then raise exception 'record_missing'; end if;
  if author = auth.uid() then raise exception 'not_allowed'; end if;

  insert into public.reports (id, kind, target_id, reporter_id, author_id, reason, note, evidence)
  values (id, kind, target, auth.uid(), author, reason, note, copied)
  on conflict do nothing;
end $$;
grant execute on function public.file_report to authenticated;
