-- One of the staff's five lists, newest first, from the entry after the last seen. An entry matches
-- if it holds every word typed. `facts` is what its row in the list shows beside the title.
create function public.catalogue_entries(
  kind text, take integer, typed text default '', is_published boolean default null,
  ids uuid[] default null, after jsonb default null)
returns table (
  id uuid, title text, photo text, published boolean, created_at timestamptz, facts jsonb, total bigint)
language plpgsql stable set search_path = '' as $$
#variable_conflict use_column
declare
  patterns constant text[] := array(
    select '%' || regexp_replace(word, '[\\%_]', '\\\&', 'g') || '%'
    from regexp_split_to_table(private.fold(left(typed, 100)), '\s+') word where word <> '');
  after_time constant timestamptz := after ->> 'created_at';
begin
  if not private.is_staff() then raise exception 'not_allowed'; end if;
  return query
  with entry (id, title, photo, published, created_at, facts, keywords) as (
    select id, name, photo_urls[1], published, created_at,
      jsonb_build_object('category', category, 'parish', parish), concat_ws(' ', category, town, parish)
    from public.vendors where kind = 'vendors'
    union all
    select deal.id, deal.title, vendor.photo_urls[1], deal.published, deal.created_at,
      jsonb_build_object('vendor', vendor.name, 'vendor_published', vendor.published,
        'starts_at', starts_at, 'ends_at', ends_at),
      concat_ws(' ', vendor.name, code)
    from public.deals deal join public.vendors vendor on vendor.id = deal.vendor_id where kind = 'deals'
    union all
    select id, title, photo_urls[1], published, created_at,
      jsonb_build_object('parish', parish, 'date', date), parish
    from public.real_weddings where kind = 'real_weddings'
    union all
    select id, title, cover_url, published, created_at,
      jsonb_build_object('topic', topic, 'reading_minutes', reading_minutes), topic::text
    from public.posts where kind = 'posts'
    union all
    select id, name, photo_urls[1], published, created_at,
      jsonb_build_object('price_jmd', price_jmd, 'stock', stock), category::text
    from public.products where kind = 'products'
  ), matching as (
    select id, title, photo, published, created_at, facts, count(*) over () from entry
    where (is_published is null or published = is_published) and (ids is null or id = any (ids))
      and (patterns = '{}' or private.fold(title || ' ' || keywords) like all (patterns))
  )
  select * from matching
  where after_time is null or created_at < after_time
    or created_at = after_time and (title, id) > (after ->> 'title', (after ->> 'id')::uuid)
  order by created_at desc, title, id limit least(take, 100);
end $$;
grant execute on function public.catalogue_entries to authenticated;
