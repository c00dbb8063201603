create type public.user_role as enum ('couple', 'staff');

create table public.users (
  id uuid primary key references auth.users on delete cascade,
  email text not null,
  role public.user_role not null default 'couple',
  display_name text check (length(btrim(display_name)) > 0 and length(display_name) <= 130),
  created_at timestamptz not null default now(),
  edited_ms bigint not null default 0,
  revision bigint not null default 0
);
alter table public.users enable row level security;
grant select, update (display_name, edited_ms) on public.users to authenticated;
create policy "Owners keep" on public.users to authenticated using (id = (select auth.uid()));

call private.add_plan_table('users', 'id');
insert into private.change_kinds (name, table_name, columns) values ('profile', 'users', '{display_name}');

create function private.mirror_auth_user() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  insert into public.users (id, email) values (new.id, new.email)
  on conflict (id) do update set email = excluded.email where users.email <> excluded.email;
  return new;
end $$;

create trigger mirror_auth_user after insert or update of email on auth.users
  for each row execute function private.mirror_auth_user();

create function private.is_staff() returns boolean
language sql stable security definer set search_path = '' as $$
  select exists (select from public.users where id = auth.uid() and role = 'staff')
$$;
grant execute on function private.is_staff to anon, authenticated;
