create function public.reset_rsvp_links() returns void
language plpgsql security definer set search_path = '' as $$
begin
  perform private.lock_plan(auth.uid());
  update public.weddings set rsvp_token = default where owner_id = auth.uid();
  if not found then raise exception 'record_missing'; end if;
end $$;
grant execute on function public.reset_rsvp_links to authenticated;
