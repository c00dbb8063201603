-- Deny by default: every table, column and function is granted on purpose.
alter default privileges revoke execute on functions from public;
alter default privileges in schema public revoke all on functions from anon, authenticated, service_role;
alter default privileges in schema public revoke all on tables from anon, authenticated, service_role;
alter default privileges in schema public revoke all on sequences from anon, authenticated, service_role;

-- The API does not expose this schema. Clients need usage only because policies call into it.
create schema private;
grant usage on schema private to anon, authenticated, service_role;

create function private.jamaica_date(moment timestamptz default now()) returns date
language sql stable set search_path = '' as $$
  select (moment at time zone 'America/Jamaica')::date
$$;
grant execute on function private.jamaica_date to anon, authenticated;

create function private.clock_ms() returns bigint
language sql set search_path = '' as $$
  select (extract(epoch from clock_timestamp()) * 1000)::bigint
$$;
grant execute on function private.clock_ms to authenticated;

create table public.parishes (name text primary key);
alter table public.parishes enable row level security;

insert into public.parishes (name) values
  ('Clarendon'), ('Hanover'), ('Kingston'), ('Manchester'), ('Portland'), ('St Andrew'),
  ('St Ann'), ('St Catherine'), ('St Elizabeth'), ('St James'), ('St Mary'), ('St Thomas'),
  ('Trelawny'), ('Westmoreland');
