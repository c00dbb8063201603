-- One counter per user and topic. The app polls these few rows to learn what to fetch again.
create table public.revisions (
  owner_id uuid not null references auth.users on delete cascade,
  topic text not null,
  revision bigint not null default 1,
  primary key (owner_id, topic)
);
alter table public.revisions enable row level security;
grant select on public.revisions to authenticated;
create policy "Owners read" on public.revisions for select to authenticated
  using (owner_id = (select auth.uid()));

-- The row lock lasts until commit, so revisions become visible in order.
-- Gives null while the account is being deleted.
create function private.advance_revision(owner uuid, changed_topic text) returns bigint
language sql security definer set search_path = '' as $$
  insert into public.revisions as counter (owner_id, topic)
  select id, changed_topic from auth.users where id = owner
  on conflict (owner_id, topic) do update set revision = counter.revision + 1
  returning revision
$$;

-- Whatever writes to a plan takes this lock before any row's, so writers cannot deadlock.
create function private.lock_plan(owner uuid) returns bigint
language sql security definer set search_path = '' as $$
  select revision from public.revisions where owner_id = owner and topic = 'plan' for update
$$;
grant execute on function private.lock_plan to authenticated;

-- The tables that devices keep a copy of.
create table private.plan_tables (
  name text primary key,
  unsent_columns text[] not null
);

-- A kind of change: the columns that it writes together, and the one that holds their edit time.
create table private.change_kinds (
  name text primary key,
  table_name text not null references private.plan_tables,
  columns text[] not null,
  stamp_column text not null default 'edited_ms',
  creates boolean not null default false,
  -- Records with the same value here are one record, whichever devices made them.
  unique_column text,
  -- Holds the id of the record that this one belongs to.
  parent_column text
);

create table private.plan_deletions (
  owner_id uuid not null references auth.users on delete cascade,
  table_name text not null,
  record_id uuid not null,
  revision bigint not null,
  primary key (owner_id, table_name, record_id)
);
create index on private.plan_deletions (owner_id, revision);

-- What each change came to, so that sending it again changes nothing.
create table private.change_verdicts (
  owner_id uuid not null default auth.uid() references auth.users on delete cascade,
  change_id uuid not null,
  outcome text not null check (outcome in ('applied', 'superseded', 'refused')),
  reason text,
  created_at timestamptz not null default now(),
  primary key (owner_id, change_id)
);
create index on private.change_verdicts (owner_id, created_at);

alter table private.plan_deletions enable row level security;
alter table private.change_verdicts enable row level security;
grant select on private.plan_tables, private.change_kinds, private.plan_deletions to authenticated;
grant select, insert, delete on private.change_verdicts to authenticated;
create policy "Owners read" on private.plan_deletions for select to authenticated
  using (owner_id = (select auth.uid()));
create policy "Owners keep" on private.change_verdicts to authenticated
  using (owner_id = (select auth.uid()));

create function private.track_plan_row() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  owner_column constant text := tg_argv[0];
  owner uuid := to_jsonb(coalesce(new, old)) ->> owner_column;
  next_revision bigint;
begin
  if owner_column = 'wedding_id' then
    owner := (select owner_id from public.weddings where id = owner);
  end if;
  next_revision := private.advance_revision(owner, 'plan');

  if tg_op <> 'DELETE' then
    new.revision := coalesce(next_revision, new.revision);
    return new;
  end if;
  if next_revision is not null then
    insert into private.plan_deletions values (owner, tg_table_name, old.id, next_revision)
    on conflict (owner_id, table_name, record_id) do update set revision = excluded.revision;
  end if;
  return old;
end $$;

-- Makes a table with `id` and `revision` columns part of the plan.
create procedure private.add_plan_table(name text, owner_column text, unsent_columns text[] default '{}')
language plpgsql set search_path = '' as $$
begin
  insert into private.plan_tables values (name, unsent_columns || '{revision,wedding_id}');
  execute format('create index on public.%I (%I, revision)', name, owner_column);
  execute format(
    'create trigger track_plan_row before insert or update or delete on public.%I
     for each row execute function private.track_plan_row(%L)', name, owner_column);
end $$;

-- The id that a device gave to a record which, it turned out, another device had already made.
create table public.plan_merges (
  owner_id uuid not null references auth.users on delete cascade,
  id uuid not null,
  into_id uuid not null,
  revision bigint not null default 0,
  primary key (owner_id, id)
);
alter table public.plan_merges enable row level security;
grant select on public.plan_merges to authenticated;
create policy "Owners read" on public.plan_merges for select to authenticated
  using (owner_id = (select auth.uid()));
call private.add_plan_table('plan_merges', 'owner_id', '{owner_id}');

create function private.merge_record(merged uuid, kept uuid) returns uuid
language sql security definer set search_path = '' as $$
  insert into public.plan_merges (owner_id, id, into_id) values (auth.uid(), merged, kept) returning into_id
$$;

create function private.current_id(given uuid) returns uuid
language sql set search_path = '' as $$
  select coalesce((select into_id from public.plan_merges where owner_id = auth.uid() and id = given), given)
$$;

-- The record that a change is to: the one that it names, or else the twin of a new one.
create function private.target_of(kind private.change_kinds, change jsonb) returns uuid
language plpgsql set search_path = '' as $$
declare
  target uuid := change ->> 'recordId';
  twin uuid;
begin
  if kind.unique_column is null then return target; end if;
  target := private.current_id(target);
  execute format(
    'select id from public.%1$I where %2$I = $2
       and not exists (select from public.%1$I where id = $1)
       and not exists (select from private.plan_deletions where table_name = %1$L and record_id = $1)',
    kind.table_name, kind.unique_column)
    into twin using target, (change -> 'fields' ->> kind.unique_column)::uuid;
  if twin is null then return target; end if;
  return private.merge_record(target, twin);
end $$;
grant execute on function private.merge_record, private.current_id, private.target_of to authenticated;

-- Runs as the caller, so policies and column grants decide what a change may write.
create function private.apply_change(change jsonb) returns text
language plpgsql set search_path = '' as $$
declare
  kind private.change_kinds;
  target uuid;
  -- A clock set in the future must not win against edits that have yet to be made.
  stamp constant bigint := least((change ->> 'editedMs')::bigint, private.clock_ms());
  stored_stamp bigint;
  written text;
  fields jsonb;
begin
  select * into strict kind from private.change_kinds where name = change ->> 'kind';
  target := private.target_of(kind, change);

  if change -> 'fields' = 'null' then
    execute format('delete from public.%I where id = $1', kind.table_name) using target;
    return 'applied';
  end if;

  execute format('select %I from public.%I where id = $1', kind.stamp_column, kind.table_name)
    into stored_stamp using target;
  if stored_stamp > stamp or exists (
    select from private.plan_deletions
    where owner_id = auth.uid() and table_name = kind.table_name and record_id = target
  ) then
    return 'superseded';
  end if;

  fields := (change -> 'fields') || jsonb_build_object(kind.stamp_column, stamp);
  if kind.parent_column is not null then
    fields := fields
      || jsonb_build_object(kind.parent_column, private.current_id((fields ->> kind.parent_column)::uuid));
  end if;
  select string_agg(quote_ident(name), ', ') into written
  from unnest(kind.columns || kind.stamp_column) name;

  if stored_stamp is not null then
    execute format(
      'update public.%1$I set (%2$s) = (select %2$s from jsonb_populate_record(null::public.%1$I, $2))
       where id = $1', kind.table_name, written) using target, fields;
  elsif kind.creates then
    execute format(
      'insert into public.%1$I (id, %2$s)
       select $1, %2$s from jsonb_populate_record(null::public.%1$I, $2)',
      kind.table_name, written) using target, fields;
  else
    raise exception 'record_missing';
  end if;
  return 'applied';
end $$;

create function private.judge_change(change jsonb) returns jsonb
language plpgsql set search_path = '' as $$
declare
  verdict private.change_verdicts;
begin
  select * into verdict from private.change_verdicts
  where owner_id = auth.uid() and change_id = (change ->> 'id')::uuid;

  if not found then
    -- Only faults in the change itself refuse it. Anything else fails the call, which keeps it.
    begin
      verdict.outcome := private.apply_change(change);
    exception
      when raise_exception then verdict.reason := sqlerrm;
      when integrity_constraint_violation then
        get stacked diagnostics verdict.reason = constraint_name;
      when insufficient_privilege then verdict.reason := 'not_allowed';
      when data_exception or program_limit_exceeded or no_data_found then verdict.reason := 'invalid_input';
    end;
    insert into private.change_verdicts (change_id, outcome, reason)
    values ((change ->> 'id')::uuid, coalesce(verdict.outcome, 'refused'), verdict.reason)
    returning * into verdict;
  end if;

  return jsonb_build_object('id', verdict.change_id, 'outcome', verdict.outcome, 'reason', verdict.reason);
end $$;

create function private.plan_rows_since(since bigint) returns jsonb
language plpgsql set search_path = '' as $$
declare
  plan_table private.plan_tables;
  changed jsonb;
  result jsonb := '{}';
begin
  for plan_table in select * from private.plan_tables loop
    execute format('select jsonb_agg(to_jsonb(t) - $2) from public.%I t where revision > $1', plan_table.name)
      into changed using since, plan_table.unsent_columns;
    if changed is not null then
      result := result || jsonb_build_object(plan_table.name, changed);
    end if;
  end loop;
  return result;
end $$;

grant execute on function private.apply_change, private.judge_change, private.plan_rows_since
  to authenticated;

-- Pushes changes in order, then pulls all that happened after `since`, in one round trip.
create function public.sync_plan(owner uuid, since bigint, changes jsonb) returns jsonb
language plpgsql set search_path = '' as $$
declare
  verdicts jsonb;
begin
  -- Another browser tab may have signed in as someone else.
  if owner is distinct from auth.uid() then raise exception 'signed_out'; end if;
  if jsonb_array_length(changes) > 200 then raise exception 'too_large'; end if;
  if private.lock_plan(owner) is null then raise exception 'account_deleted'; end if;

  select coalesce(jsonb_agg(private.judge_change(change)), '[]') into verdicts
  from jsonb_array_elements(changes) change;
  delete from private.change_verdicts where owner_id = owner and created_at < now() - interval '90 days';

  return jsonb_build_object(
    'verdicts', verdicts,
    'rows', private.plan_rows_since(since),
    'deletions', (
      select coalesce(jsonb_agg(jsonb_build_object('table', table_name, 'id', record_id)), '[]')
      from private.plan_deletions where owner_id = owner and revision > since and since > 0),
    'revision', (select revision from public.revisions where owner_id = owner and topic = 'plan'),
    'serverMs', private.clock_ms());
end $$;
grant execute on function public.sync_plan to authenticated;
