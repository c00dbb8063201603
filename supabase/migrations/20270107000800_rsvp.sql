-- All that a link shows: the wedding, and this one guest.
create function public.rsvp_get(token text, key text) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  invitation jsonb;
begin
  select jsonb_build_object(
    'partnerNames', wedding.partner_names, 'date', wedding.date, 'time', wedding.time,
    'parish', wedding.parish, 'venueText', wedding.venue_text, 'note', wedding.guest_note,
    'lastDay', last_day, 'open', coalesce(private.jamaica_date() <= last_day, true),
    'guestName', guest.name, 'allowance', guest.allowance,
    'attending', guest.attending, 'partyCount', guest.party_count, 'dietary', guest.dietary)
  into invitation
  from public.weddings wedding
  join public.guests guest on guest.wedding_id = wedding.id
  cross join lateral (select wedding.date - 7 as last_day) cutoff
  where wedding.rsvp_token = token and guest.link_key = key;

  if not found then raise exception 'invitation_not_found'; end if;
  return invitation;
end $$;

create function public.rsvp_submit(token text, key text, is_attending boolean, party integer, note text)
returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  invitation jsonb;
begin
  perform private.lock_plan(owner_id) from public.weddings where rsvp_token = token;
  invitation := public.rsvp_get(token, key);
  if not (invitation -> 'open')::boolean then raise exception 'rsvp_closed'; end if;
  if is_attending and party not between 1 and (invitation -> 'allowance')::integer then
    raise exception 'party_over_allowance';
  end if;

  update public.guests set
    attending = is_attending,
    party_count = case when is_attending then party else 0 end,
    dietary = nullif(btrim(note), ''),
    answer_edited_ms = private.clock_ms()
  where link_key = key and wedding_id = (select id from public.weddings where rsvp_token = token);
  return public.rsvp_get(token, key);
end $$;

grant execute on function public.rsvp_get, public.rsvp_submit to service_role;

create function public.reset_rsvp_links() returns void
language plpgsql security definer set search_path = '' as $$
begin
  perform private.lock_plan(auth.uid());
  update public.weddings set rsvp_token = default where owner_id = auth.uid();
  if not found then raise exception 'record_missing'; end if;
end $$;
grant execute on function public.reset_rsvp_links to authenticated;
