create type public.timeframe as enum (
  'months12Plus', 'months9to12', 'months6to9', 'months3to6', 'months1to3', 'finalMonth', 'weekOf');

create table public.tasks (
  id uuid primary key default gen_random_uuid(),
  wedding_id uuid not null default private.my_wedding_id() references public.weddings on delete cascade,
  title text not null check (length(btrim(title)) > 0 and length(title) <= 200),
  timeframe public.timeframe not null,
  due_date date check (due_date between '2000-01-01' and '2099-12-31'),
  -- While set, the due date follows the wedding's.
  days_before integer check (days_before between 0 and 1000),
  done boolean not null default false,
  preset boolean not null default false,
  "order" integer not null default 0,
  tip text,
  -- A vendor category or a planning tool that helps with the task.
  link text,
  edited_ms bigint not null default 0,
  revision bigint not null default 0
);
alter table public.tasks enable row level security;
grant select, delete,
  insert (id, title, timeframe, due_date, days_before, done, "order", edited_ms),
  update (title, timeframe, due_date, days_before, done, "order", edited_ms)
  on public.tasks to authenticated;
create policy "Couples keep" on public.tasks to authenticated
  using (wedding_id = (select private.my_wedding_id()));
create trigger limit_rows before insert on public.tasks
  for each row execute function private.limit_wedding_rows(1000, 'too_many_tasks');

call private.add_plan_table('tasks', 'wedding_id');
insert into private.change_kinds (name, table_name, columns, creates)
values ('task', 'tasks', '{title,timeframe,due_date,days_before,done,order}', true);

create table private.task_presets (
  days_before integer primary key,
  timeframe public.timeframe not null,
  title text not null,
  tip text not null,
  link text
);

insert into private.task_presets values
  (420, 'months12Plus', 'Agree your budget', 'Ask family early what they would like to give', 'budget'),
  (410, 'months12Plus', 'Draft the guest list', 'Count family abroad too', 'guests'),
  (400, 'months12Plus', 'Choose your season', 'Hurricane season runs from June to November', null),
  (390, 'months12Plus', 'Decide on a planner', 'Most useful if you live overseas', 'planner'),
  (380, 'months12Plus', 'Visit venues', 'Go at the hour you plan to marry', 'venue'),
  (370, 'months12Plus', 'Book your venue', 'Get the date and deposit in writing', 'venue'),
  (350, 'months9to12', 'Ask your wedding party', 'Say what each person will pay for', null),
  (335, 'months9to12', 'Book a caterer', 'Taste the curry goat and mannish water', 'catering'),
  (320, 'months9to12', 'Send save-the-dates', 'Flights home cost less when booked early', 'guests'),
  (300, 'months9to12', 'Start looking for the dress', 'Leave time for shipping and fittings', null),
  (285, 'months9to12', 'Book a band or DJ', 'Ask the venue when music must stop', 'music'),
  (265, 'months6to9', 'Choose a photographer', 'Ask to see one whole wedding', 'photographer'),
  (245, 'months6to9', 'Order the cake', 'Black cake needs months of notice', 'cake'),
  (230, 'months6to9', 'Plan the décor', 'Sea breeze topples tall, light pieces', 'decor'),
  (215, 'months6to9', 'Choose a florist', 'Local flowers last best in the heat', 'florist'),
  (195, 'months6to9', 'Book the honeymoon', 'Check both passports first', null),
  (170, 'months3to6', 'Order suits and party outfits', 'Linen and cotton keep everyone cool', null),
  (150, 'months3to6', 'Buy the rings', 'Allow a few weeks for sizing', null),
  (125, 'months3to6', 'Hold rooms for family abroad', 'Ask hotels for a group rate', null),
  (100, 'months3to6', 'Book your marriage officer', 'You also need two witnesses', 'minister'),
  (95, 'months3to6', 'Soak the fruit for the cake', 'The longer, the richer', null),
  (92, 'months3to6', 'Gather your papers', 'Birth certificates, photo ID and proof that any earlier marriage ended', null),
  (84, 'months1to3', 'Agree a rain plan', 'Ask who supplies the tent', null),
  (77, 'months1to3', 'Choose your MC', 'Someone who keeps time', null),
  (70, 'months1to3', 'Send the invitations', 'By email or WhatsApp, from your guest list', 'guests'),
  (60, 'months1to3', 'Book a hair and makeup trial', 'Wear it outdoors for an afternoon', 'makeup'),
  (50, 'months1to3', 'Apply for the marriage licence', 'It lasts three months; confirm the steps with the Ministry of Justice', null),
  (42, 'months1to3', 'Arrange transport', 'Include airport runs and the ride home', null),
  (35, 'months1to3', 'Write your vows', 'Read them aloud and time them', null),
  (28, 'finalMonth', 'Have the final fitting', 'Bring the shoes you will wear', null),
  (24, 'finalMonth', 'Write the order of the day', 'The ceremony must fall between 6 am and 8 pm', null),
  (20, 'finalMonth', 'Chase missing replies', 'Elders may prefer a phone call', 'guests'),
  (16, 'finalMonth', 'Send the DJ your songs', 'Add a do-not-play list', null),
  (12, 'finalMonth', 'Pay the final balances', 'Record each payment as you go', 'budget'),
  (9, 'finalMonth', 'Confirm times with every vendor', 'Share one number to call on the day', null),
  (6, 'weekOf', 'Give the caterer final numbers', 'Include the dietary notes', 'guests'),
  (4, 'weekOf', 'Check the forecast', 'Decide now whether to use the rain plan', null),
  (3, 'weekOf', 'Plan Tun T''anks Sunday', 'Church, then food with family, the Sunday after', null),
  (2, 'weekOf', 'Pack the licence, ID and rings', 'Visitors must be on the island 24 hours before marrying', null),
  (1, 'weekOf', 'Rehearse, then rest', 'Make sure both witnesses come', null);

-- The first-run form. Calling it again, from any device, changes nothing.
create function public.create_wedding(
  partner_names text[], parish text, est_budget_jmd integer, started_on date, date date default null
) returns void
language plpgsql security definer set search_path = '' as $$
declare
  created uuid;
begin
  perform private.lock_plan(auth.uid());
  insert into public.weddings (owner_id, partner_names, parish, est_budget_jmd, started_on, date)
  values (auth.uid(), partner_names, parish, est_budget_jmd, started_on, date)
  on conflict (owner_id) do nothing
  returning id into created;
  if created is null then return; end if;

  insert into public.tasks (wedding_id, title, timeframe, days_before, tip, link, preset, "order")
  select created, title, timeframe, days_before, tip, link, true, row_number() over (order by days_before desc)
  from private.task_presets;

  update public.users set display_name = array_to_string(partner_names, ' & ')
  where id = auth.uid() and display_name is null;
end $$;
grant execute on function public.create_wedding to authenticated;
