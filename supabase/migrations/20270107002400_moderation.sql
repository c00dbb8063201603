create type public.report_queue as enum ('open', 'closed', 'stopped');
create type public.report_action as enum (
  'dismiss', 'hideReview', 'showReview', 'removeListing', 'stopAuthor', 'restoreAuthor');

create index on public.reports (created_at, id) where status = 'open';

-- A report, with what has since become of its target and author.
create function private.describe_report(report public.reports) returns jsonb
language sql stable set search_path = '' as $$
  select jsonb_build_object(
    'id', report.id, 'kind', report.kind, 'targetId', report.target_id, 'reason', report.reason,
    'note', report.note, 'evidence', report.evidence, 'status', report.status,
    'createdAt', report.created_at, 'reporterName', private.public_name(report.reporter_id),
    'authorStopped', (select suspended from public.users where id = report.author_id),
    'takenDown', case report.kind
      when 'review' then (select hidden from public.reviews where id = report.target_id)
      when 'listing' then (select status = 'removed' from public.dress_listings where id = report.target_id)
    end)
$$;

-- Open reports oldest first, and the others newest first. `stopped` holds the latest upheld report
-- on each stopped user. Only `staff_report` brings a thread's messages.
create function public.staff_reports(queue public.report_queue, skip integer, take integer)
returns setof jsonb
language sql stable security definer set search_path = '' as $$
  select private.describe_report(reports) #- '{evidence,messages}' from public.reports
  where (select private.is_staff()) and case queue
    when 'open' then status = 'open'
    when 'closed' then status <> 'open'
    else id in (
      select distinct on (author_id) about.id
      from public.reports about join public.users on users.id = author_id and suspended
      order by author_id, status = 'upheld' desc, about.created_at desc) end
  order by case queue when 'open' then created_at end, created_at desc, id
  offset skip limit least(take, 100)
$$;

create function public.staff_report(report uuid) returns jsonb
language sql stable security definer set search_path = '' as $$
  select private.describe_report(reports) from public.reports where id = report and private.is_staff()
$$;

create function public.open_report_count() returns bigint
language sql stable set search_path = '' as $$
  select count(*) from public.reports where status = 'open'
$$;

-- Each action can be repeated, so a lost reply is safe to retry.
create function public.act_on_report(report uuid, action public.report_action) returns void
language plpgsql security definer set search_path = '' as $$
declare
  filed public.reports;
begin
  if not private.is_staff() then raise exception 'not_allowed'; end if;
  select * into filed from public.reports where id = report;
  if not found then raise exception 'record_missing'; end if;

  case action
    when 'dismiss' then null;
    when 'hideReview', 'showReview' then
      update public.reviews set hidden = action = 'hideReview'
      where id = filed.target_id and filed.kind = 'review';
    when 'removeListing' then
      update public.dress_listings set status = 'removed'
      where id = filed.target_id and filed.kind = 'listing';
    when 'stopAuthor', 'restoreAuthor' then
      perform private.lock_plan(filed.author_id);
      update public.users set suspended = action = 'stopAuthor' where id = filed.author_id;
  end case;
  if not found then raise exception 'record_missing'; end if;

  if action = 'dismiss' then
    update public.reports set status = 'dismissed' where id = report and status = 'open';
  elsif action = 'stopAuthor' then
    -- They could answer no buyer. The lock waits for an approval that is under way.
    perform from public.dress_listings where seller_id = filed.author_id order by id for no key update;
    update public.dress_listings set status = 'pendingReview' where seller_id = filed.author_id and status = 'live';
    update public.reports set status = 'upheld' where id = report;
  elsif action in ('hideReview', 'removeListing') then
    -- Taking a thing down answers everyone who reported it.
    update public.reports set status = 'upheld'
    where id = report or (kind, target_id, status) = (filed.kind, filed.target_id, 'open');
  end if;
end $$;

grant execute on function public.staff_reports, public.staff_report, public.open_report_count,
  public.act_on_report to authenticated;

create function private.announce_reports() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  perform private.advance_revision(id, 'reports') from public.users where role = 'staff' order by id;
  return null;
end $$;
create trigger announce_reports after insert or update of status on public.reports
  execute function private.announce_reports();
