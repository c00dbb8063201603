create type public.post_topic as enum ('planning', 'paperwork', 'budget', 'guests', 'traditions', 'trends');

create table public.posts (
  id uuid primary key default gen_random_uuid(),
  title text not null check (length(btrim(title)) > 0 and length(title) <= 120),
  topic public.post_topic not null,
  -- Markdown.
  body text not null default '' check (length(body) <= 30000),
  cover_url text check (cover_url is null or private.are_photo_paths(array[cover_url])),
  -- At about 200 words a minute. Kept here so that a list need not fetch any body.
  reading_minutes integer not null generated always as (length(body) / 1100 + 1) stored,
  published boolean not null default false,
  published_at timestamptz,
  created_at timestamptz not null default now()
);
create index on public.posts (published_at desc, id) where published;

-- A post taken down for a correction keeps its date, and its place in the list.
create function private.date_post() returns trigger
language plpgsql set search_path = '' as $$
begin
  new.published_at := now();
  return new;
end $$;
create trigger date_post before insert or update on public.posts
  for each row when (new.published and new.published_at is null) execute function private.date_post();

alter table public.posts enable row level security;
grant select on public.posts to anon, authenticated;
grant delete,
  insert (id, title, topic, body, cover_url, published),
  update (title, topic, body, cover_url, published)
  on public.posts to authenticated;
create policy "Everyone reads the published" on public.posts for select to anon, authenticated
  using (published);
create policy "Staff keep" on public.posts to authenticated using ((select private.is_staff()));
