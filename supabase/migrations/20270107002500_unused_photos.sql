-- Every photo that a row shows. A new table with photos must be added here, or it will lose them.
create function private.photos_in_use(bucket text) returns setof text
language plpgsql stable set search_path = '' as $$
begin
  case bucket
    when 'dresses' then return query
      select unnest(photo_urls) from public.dress_listings
      where seller_id = auth.uid() and status <> 'removed'
      union all select jsonb_array_elements_text(evidence -> 'photoUrls') from public.reports
      where author_id = auth.uid() and kind = 'listing';
    when 'catalogue' then return query
      select unnest(photo_urls) from public.vendors
      union all select unnest(photo_urls) from public.real_weddings
      union all select unnest(photo_urls) from public.products
      union all select jsonb_array_elements(lines) ->> 'photoUrl' from public.orders
      union all select cover_url from public.posts
      union all select (regexp_matches(body, '[\w-]+(?:/[\w-]+)*\.(?:jpe?g|png|webp)', 'g'))[1]
        from public.posts;
  end case;
end $$;

-- Files go only through the Storage API, so this names those that the caller should delete: unused
-- photos that they have released, and unused uploads too old to belong to a form that is still open.
create function public.unused_photo_files(bucket text, released text[]) returns setof text
language sql stable security definer set search_path = '' as $$
  select file.name from storage.objects file
  where file.bucket_id = bucket
    and case bucket
      when 'catalogue' then (select private.is_staff())
      when 'dresses' then starts_with(file.name, (select auth.uid()) || '/') end
    and (private.photo_of(file.name) = any (released)
      or file.created_at < now() - interval '7 days' and file.name ~ '/[0-9a-f-]{36}\.[\w.]+$')
    and not exists (
      select from private.photos_in_use(bucket) used where used = private.photo_of(file.name))
  order by file.created_at desc
  limit 1000
$$;
grant execute on function public.unused_photo_files to authenticated;
