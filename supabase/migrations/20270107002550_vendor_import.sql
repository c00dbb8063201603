-- Two vendors are the same if their name and parish are.
create index on public.vendors (private.fold(name), parish);

-- One JSON value, so the API's cap on rows cannot cut it short.
create function public.known_vendors() returns json
language plpgsql stable set search_path = '' as $$
begin
  if not private.is_staff() then raise exception 'not_allowed'; end if;
  return (
    select coalesce(json_agg(vendor), '[]')
    from (select name, parish, price_min_jmd, price_max_jmd from public.vendors) vendor);
end $$;

-- Updates the vendors already there, adds the rest, and gives how many were new.
-- A key that an entry lacks leaves that column as it is.
create function public.import_vendors(listed jsonb, publish boolean) returns integer
language plpgsql security definer set search_path = '' as $$
declare
  entry jsonb;
  folded_name text;
  added integer := 0;
begin
  if not private.is_staff() then raise exception 'not_allowed'; end if;
  if jsonb_array_length(listed) > 500 then raise exception 'too_large'; end if;
  -- Two imports at once would each find a vendor missing, and both add it.
  perform pg_advisory_xact_lock(hashtext('import_vendors'));

  for entry in select jsonb_array_elements(listed) loop
    folded_name := private.fold(entry ->> 'name');
    update public.vendors vendor
    set (category, town, description, price_min_jmd, price_max_jmd, phone, whatsapp, email, website, instagram) = (
      select category, town, description, price_min_jmd, price_max_jmd, phone, whatsapp, email, website, instagram
      from jsonb_populate_record(vendor, entry))
    where private.fold(name) = folded_name and parish = entry ->> 'parish';
    continue when found;

    insert into public.vendors (name, parish, published, description,
      category, town, price_min_jmd, price_max_jmd, phone, whatsapp, email, website, instagram)
    select name, parish, publish, coalesce(description, ''),
      category, town, price_min_jmd, price_max_jmd, phone, whatsapp, email, website, instagram
    from jsonb_populate_record(null::public.vendors, entry);
    added := added + 1;
  end loop;
  return added;
end $$;

grant execute on function public.known_vendors, public.import_vendors to authenticated;
