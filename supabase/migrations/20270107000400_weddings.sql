-- 122 random bits in 22 characters that are safe in a link.
create function private.link_secret() returns text
language sql set search_path = '' as $$
  select translate(encode(uuid_send(gen_random_uuid()), 'base64'), '+/=', '-_')
$$;
grant execute on function private.link_secret to authenticated;

create table public.weddings (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null unique references public.users on delete cascade,
  partner_names text[] not null check ((
    cardinality(partner_names) = 2
    and length(partner_names[1]) between 1 and 60
    and length(partner_names[2]) between 1 and 60) is true),
  date date check (date between '2000-01-01' and '2099-12-31'),
  time text check (time ~ '^([01]\d|2[0-3]):[0-5]\d$'),
  parish text not null references public.parishes,
  venue_text text check (length(venue_text) <= 200),
  guest_note text check (length(guest_note) <= 1000),
  est_budget_jmd integer not null check (est_budget_jmd between 0 and 2000000000),
  rsvp_token text not null unique default private.link_secret(),
  -- The couple's own date when they began, or first chose a day. Presets due before it are to catch up on, not late.
  started_on date not null,
  edited_ms bigint not null default 0,
  revision bigint not null default 0
);
alter table public.weddings enable row level security;
grant select, update (partner_names, date, time, parish, venue_text, guest_note, est_budget_jmd, started_on, edited_ms)
  on public.weddings to authenticated;
create policy "Owners keep" on public.weddings to authenticated using (owner_id = (select auth.uid()));

call private.add_plan_table('weddings', 'owner_id');
insert into private.change_kinds (name, table_name, columns)
values ('wedding', 'weddings', '{partner_names,date,time,parish,venue_text,guest_note,est_budget_jmd,started_on}');

-- A display name made from the partners' names follows them, so a corrected name is right everywhere.
create function private.rename_couple() returns trigger
language plpgsql set search_path = '' as $$
begin
  update public.users set display_name = array_to_string(new.partner_names, ' & ')
  where id = new.owner_id and display_name = array_to_string(old.partner_names, ' & ');
  return null;
end $$;

create trigger rename_couple after update of partner_names on public.weddings
  for each row when (new.partner_names <> old.partner_names) execute function private.rename_couple();

create function private.my_wedding_id() returns uuid
language sql stable set search_path = '' as $$
  select id from public.weddings where owner_id = auth.uid()
$$;
grant execute on function private.my_wedding_id to authenticated;

-- A trigger whose arguments are the most rows that a wedding may hold, and the refusal past that.
create function private.limit_wedding_rows() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  held bigint;
begin
  perform private.lock_plan(owner_id) from public.weddings where id = new.wedding_id;
  execute format('select count(*) from public.%I where wedding_id = $1', tg_table_name)
    into held using new.wedding_id;
  if held >= tg_argv[0]::integer then raise exception '%', tg_argv[1]; end if;
  return new;
end $$;
