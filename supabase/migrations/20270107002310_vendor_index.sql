-- What people call a place or a trade. Each `phrase` is read as one `word`, which finds every
-- vendor in the parishes, or the category, that it `means`. A speciality means neither, and finds
-- those who mention it.
create table private.search_terms (phrase text primary key, word text not null, means text[] not null);

insert into private.search_terms (phrase, word, means)
select phrase, replace(split_part(names, '/', 1), ' ', ''), string_to_array(means, ', ')
from (values
  ('Clarendon', 'clarendon, may pen'),
  ('Hanover', 'hanover, lucea, hopewell, green island'),
  ('Hanover, Westmoreland', 'negril'),
  ('Kingston', 'downtown, port royal'),
  ('Kingston, St Andrew', 'kingston/kgn/kingston and st andrew/corporate area'),
  ('Manchester', 'manchester, mandeville, christiana'),
  ('Portland', 'portland, port antonio/porti, buff bay'),
  ('St Andrew', 'st andrew/st andrews, new kingston, half way tree/halfway tree, liguanea, constant spring'),
  ('St Ann', 'st ann/st anns/st anne, ocho rios/ochi/ochie, runaway bay, st anns bay'),
  ('St Catherine', 'st catherine, spanish town, portmore, old harbour/old harbor, linstead'),
  ('St Elizabeth', 'st elizabeth/st bess, black river, santa cruz, treasure beach'),
  ('St James', 'st james, montego bay/mobay/mo bay, rose hall, ironshore'),
  ('St Mary', 'st mary, port maria, oracabessa'),
  ('St Thomas', 'st thomas, morant bay, yallahs'),
  ('Trelawny', 'trelawny/trelawney, falmouth, duncans'),
  ('Westmoreland', 'westmoreland/westmorland, savanna la mar/sav la mar/sav'),
  ('venue', 'venue/venues, location/locations'),
  ('catering', 'catering/caterer/caterers, food, chef/chefs'),
  ('music', 'music/musician/musicians, dj/djs/deejay/selector/selecta, sound system/sound systems, band/bands, entertainment'),
  ('cake', 'cake/cakes, baker/bakers/bakery'),
  ('decor', 'decor/decorator/decorators/decoration/decorations'),
  ('makeup', 'makeup/make up/makeup artist/makeup artists/make up artist/mua, beauty'),
  ('planner', 'planner/planners, planning, coordinator/coordinators'),
  ('minister', 'minister/ministers/officiant/officiants/marriage officer/marriage officers, pastor/pastors/parson, rev/reverend, celebrant'),
  ('florist', 'florist/florists/flower/flowers, bouquet/bouquets'),
  ('photographer', 'photographer/photographers/photography/photos, pictures'),
  ('', 'video/videos/videographer/videographers/videography, emcee/mc/master of ceremonies'),
  ('', 'hair/hairdresser/hairdressers/hair dresser/hairstylist/hair stylist, transport/transportation')
) as terms (means, list),
  string_to_table(list, ', ') names,
  string_to_table(names, '/') phrase;

create function private.plain_words(typed text) returns text[]
language plpgsql immutable set search_path = '' as $$
begin
  return array_replace(
    string_to_array(btrim(regexp_replace(private.fold(typed), '[^[:alnum:]]+', ' ', 'g')), ' '), 'saint', 'st');
end $$;

-- "Cakes in MoBay" gives {cake, in, montegobay}.
create function private.search_words(typed text) returns text[]
language plpgsql stable set search_path = '' as $$
declare
  padded text := ' ' || array_to_string(private.plain_words(typed), ' ') || ' ';
  term record;
begin
  -- No vendor is listed by postal zone, so "Kingston 6" is Kingston.
  padded := regexp_replace(padded, ' (kingston|kgn) \d\d? ', ' kingston ');
  for term in
    select phrase, word from private.search_terms where strpos(padded, phrase) > 0 order by length(phrase) desc
  loop
    padded := replace(padded, ' ' || term.phrase || ' ', ' ' || term.word || ' ');
  end loop;
  return string_to_array(btrim(padded), ' ');
end $$;

create function private.symbols_in(typed text) returns text[]
language plpgsql immutable set search_path = '' as $$
begin
  return string_to_array(regexp_replace(private.fold(typed), '[[:alnum:]\s]', '', 'g'), null);
end $$;

-- A word as it might be spelled by ear.
create function private.by_ear(word text) returns text
language plpgsql immutable set search_path = '' as $$
begin
  return regexp_replace(translate(replace(word, 'ph', 'f'), 'cz', 'ks'), '(.)\1', '\1', 'g');
end $$;

-- A word whole and with each letter left out, as written and by ear. Two words share one of these
-- when a letter is wrong, missing, extra or swapped, so a typo is found by plain index look-ups.
create function private.spellings_of(word text) returns text[]
language plpgsql immutable set search_path = '' as $$
begin
  if word ~ '[^[:alpha:]]' or length(word) > 30 then return array[word]; end if;
  return array(
    select distinct overlay(form placing '' from letter for 1)
    from unnest(array[word, private.by_ear(word)]) form, generate_series(1, length(form) + 1) letter);
end $$;

-- Words of names, places and trades. One that no vendor uses any more stays, and matches nothing.
create table private.spellings (spelling text collate "C", word text, primary key (spelling, word));

insert into private.spellings
select distinct unnest(private.spellings_of(replace(phrase, ' ', ''))), word from private.search_terms;

create type public.vendor_sort as enum ('best', 'rating', 'priceLow', 'priceHigh');

-- The published vendors, as a search reads them. Under row-level security Postgres would use no
-- text index, so a search reads this table as its owner, and it holds nothing that is not public.
create table private.vendor_index (
  id uuid primary key references public.vendors on delete cascade,
  -- Its place under each `vendor_sort`, in that order. The lowest comes first.
  ranks bigint[] not null,
  name text not null,
  -- Each word carries its field, as in `own:cake`, so the index alone answers a search.
  words tsvector not null
);
create index on private.vendor_index using gin (words) with (gin_pending_list_limit = 128);
create index on private.vendor_index ((ranks[1]), id);
create index on private.vendor_index ((ranks[2]), id);
create index on private.vendor_index ((ranks[3]), id);
create index on private.vendor_index ((ranks[4]), id);

create function private.index_vendor() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  price constant integer := coalesce(new.price_min_jmd, new.price_max_jmd);
  unpriced constant bigint := 2 ^ 32;
  own text[];
  mentioned text[];
begin
  delete from private.vendor_index where id = new.id;
  if not new.published then return null; end if;

  own := private.plain_words(concat_ws(' ', new.name, new.category, new.town, new.parish))
    || private.search_words(new.name) || private.search_words(new.town) || private.search_words(new.parish);
  mentioned := private.search_words(new.description);

  insert into private.spellings
  select unnest(private.spellings_of(used)), used from unnest(own) used
  where not exists (select from private.spellings where spelling = used and word = used)
  order by 1, 2
  on conflict do nothing;

  insert into private.vendor_index (id, ranks, name, words)
  values (
    new.id,
    array[
      -- The rating in thousandths, drawn towards 3.5 while it rests on few reviews.
      -1000 * (new.avg_rating * new.review_count + 3.5 * 3) / (new.review_count + 3),
      -round(new.avg_rating * 10000) * 1000000 - new.review_count,
      coalesce(price, unpriced),
      coalesce(-price, unpriced)]::bigint[],
    array_to_string(private.plain_words(new.name), ' '),
    array_to_tsvector(array['category:' || new.category, 'parish:' || new.parish] || array(
      select 'own:' || left(word, 40) from unnest(own || private.symbols_in(new.name)) word
      union all
      select 'wider:' || word from private.search_terms
      where means && array[new.parish, new.category::text] or means = '{}' and word = any (mentioned)
      union all
      select 'about:' || left(word, 40) from unnest(private.plain_words(new.description)) word)));
  return null;
end $$;

create trigger index_added after insert on public.vendors
  for each row execute function private.index_vendor();
create trigger index_changed after update on public.vendors
  for each row when (old is distinct from new) execute function private.index_vendor();
