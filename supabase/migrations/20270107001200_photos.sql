-- Rows hold Storage paths, not URLs, as the backend's address is a setting.
-- The thumbnail of `a/b.webp` is `a/b.thumb.webp`.
insert into storage.buckets (id, name, public, file_size_limit, allowed_mime_types) values
  ('catalogue', 'catalogue', true, 5 * 1024 * 1024, '{image/jpeg,image/png,image/webp}'),
  ('dresses', 'dresses', false, 5 * 1024 * 1024, '{image/jpeg,image/png,image/webp}');

create policy "Staff keep the catalogue" on storage.objects to authenticated
  using (bucket_id = 'catalogue' and (select private.is_staff()))
  with check (bucket_id = 'catalogue' and (select private.is_staff()));

create function private.are_photo_paths(paths text[], prefix text default '') returns boolean
language sql immutable set search_path = '' as $$
  select not exists (
    select from unnest(paths) path
    where (path ~ '^[\w-]+(/[\w-]+)*\.(jpe?g|png|webp)$' and length(path) <= 200
      and starts_with(path, prefix)) is not true)
$$;
grant execute on function private.are_photo_paths to authenticated, service_role;

-- The photo that a stored file is, or is the thumbnail of.
create function private.photo_of(file_name text) returns text
language sql immutable set search_path = '' as $$
  select regexp_replace(file_name, '\.thumb(\.\w+)$', '\1')
$$;
grant execute on function private.photo_of to anon, authenticated;
