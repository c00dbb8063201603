-- The next of a user's dress photos to remove. What staff upload belongs to the catalogue, and stays.
create function public.account_files(account uuid) returns text[]
language sql stable security definer set search_path = '' as $$
  select array(
    select name from storage.objects
    where bucket_id = 'dresses' and starts_with(name, account || '/') and not private.is_reported_photo(name) limit 100)
$$;

-- Each table's foreign key and triggers say what becomes of its rows.
create function public.delete_account(account uuid) returns void
language sql security definer set search_path = '' as $$
  delete from auth.users where id = account
$$;

grant execute on function public.account_files, public.delete_account to service_role;
