create type public.guest_side as enum ('partnerA', 'partnerB', 'shared');
create type public.guest_status as enum ('notInvited', 'invited', 'attending', 'declined');

create table public.guests (
  id uuid primary key default gen_random_uuid(),
  wedding_id uuid not null default private.my_wedding_id() references public.weddings on delete cascade,
  name text not null check (length(btrim(name)) > 0 and length(name) <= 120),
  -- One bare address, so that it cannot add recipients to a mail.
  email text check (length(email) <= 254 and email ~ '^[^\s@,;:<>()"]+@[^\s@,;:<>()"]+\.[^\s@,;:<>()"]+$'),
  phone text check (phone ~ '^\+[1-9]\d{7,14}$'),
  side public.guest_side not null default 'shared',
  allowance integer not null default 1 check (allowance between 1 and 10),
  edited_ms bigint not null default 0,

  -- The answer has its own edit time, so a stale edit of the name cannot erase it.
  attending boolean,
  party_count integer not null default 0,
  dietary text check (length(dietary) <= 300),
  responded_at timestamptz,
  answer_edited_ms bigint not null default 0,

  link_key text not null default private.link_secret(),
  invited_at timestamptz,
  needs_retry boolean not null default false,
  -- When the couple last said that they had passed the link on themselves.
  shared_ms bigint not null default 0,

  status public.guest_status not null generated always as (case
    when attending then 'attending'::public.guest_status
    when not attending then 'declined'::public.guest_status
    when invited_at is not null then 'invited'::public.guest_status
    else 'notInvited'::public.guest_status end) stored,
  revision bigint not null default 0,

  unique (wedding_id, link_key),
  constraint party_over_allowance check (party_count <= allowance),
  constraint party_matches_answer check (case when attending then party_count > 0 else party_count = 0 end)
);
alter table public.guests enable row level security;
grant select, delete,
  insert (id, name, email, phone, side, allowance, edited_ms),
  update (name, email, phone, side, allowance, edited_ms,
    attending, party_count, dietary, answer_edited_ms, shared_ms)
  on public.guests to authenticated;
create policy "Couples keep" on public.guests to authenticated
  using (wedding_id = (select private.my_wedding_id()));
create trigger limit_rows before insert on public.guests
  for each row execute function private.limit_wedding_rows(2000, 'too_many_guests');

call private.add_plan_table('guests', 'wedding_id', '{status}');
insert into private.change_kinds (name, table_name, columns, stamp_column, creates) values
  ('guest', 'guests', '{name,email,phone,side,allowance}', 'edited_ms', true),
  ('answer', 'guests', '{attending,party_count,dietary}', 'answer_edited_ms', false),
  ('linkShared', 'guests', '{}', 'shared_ms', false);

create function private.date_guest_events() returns trigger
language plpgsql set search_path = '' as $$
begin
  if new.answer_edited_ms <> old.answer_edited_ms then
    new.responded_at := case when new.attending is not null then to_timestamp(new.answer_edited_ms / 1000.0) end;
  end if;
  if new.shared_ms <> old.shared_ms then
    new.invited_at := to_timestamp(new.shared_ms / 1000.0);
  end if;
  -- They have been reached another way, or can't be mailed.
  if new.shared_ms <> old.shared_ms or new.email is null
    or new.answer_edited_ms <> old.answer_edited_ms and new.attending is not null
  then new.needs_retry := false; end if;
  return new;
end $$;

create trigger date_guest_events before update on public.guests
  for each row execute function private.date_guest_events();
