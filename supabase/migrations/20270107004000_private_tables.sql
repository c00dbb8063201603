-- A second lock on what the API does not expose: with no policy, a stray grant shows nothing.
-- Security definer functions still reach these tables, as their owner.
alter table private.change_kinds enable row level security;
alter table private.ended_threads enable row level security;
alter table private.invitation_mails enable row level security;
alter table private.listed_photos enable row level security;
alter table private.plan_tables enable row level security;
alter table private.push_deliveries enable row level security;
alter table private.reservation_log enable row level security;
alter table private.reservations enable row level security;
alter table private.search_terms enable row level security;
alter table private.spellings enable row level security;
alter table private.task_presets enable row level security;
alter table private.thread_marks enable row level security;
alter table private.vendor_index enable row level security;

-- `sync_plan` runs as its caller.
create policy "Syncing reads" on private.change_kinds for select to authenticated using (true);
create policy "Syncing reads" on private.plan_tables for select to authenticated using (true);
