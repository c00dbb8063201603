create type public.budget_category as enum (
  'venue', 'catering', 'music', 'cake', 'decor', 'makeup', 'planner', 'minister', 'florist',
  'photographer', 'attire', 'rings', 'transport', 'licence', 'other');

create table public.budget_items (
  id uuid primary key default gen_random_uuid(),
  wedding_id uuid not null default private.my_wedding_id() references public.weddings on delete cascade,
  category public.budget_category not null,
  label text not null check (length(btrim(label)) > 0 and length(label) <= 120),
  planned_jmd integer not null check (planned_jmd between 0 and 2000000000),
  -- The vendor hired. No foreign key: the booking stands when the vendor leaves the directory.
  vendor_id uuid,
  edited_ms bigint not null default 0,
  revision bigint not null default 0,
  unique (wedding_id, id),
  constraint vendor_already_hired unique (wedding_id, vendor_id)
);
alter table public.budget_items enable row level security;
grant select, delete,
  insert (id, category, label, planned_jmd, vendor_id, edited_ms),
  update (category, label, planned_jmd, vendor_id, edited_ms)
  on public.budget_items to authenticated;
create policy "Couples keep" on public.budget_items to authenticated
  using (wedding_id = (select private.my_wedding_id()));
create trigger limit_rows before insert on public.budget_items
  for each row execute function private.limit_wedding_rows(500, 'too_many_budget_items');

call private.add_plan_table('budget_items', 'wedding_id');
insert into private.change_kinds (name, table_name, columns, creates, unique_column)
values ('budgetItem', 'budget_items', '{category,label,planned_jmd,vendor_id}', true, 'vendor_id');

-- What the couple say that they have paid. No money moves here.
create table public.payments (
  id uuid primary key default gen_random_uuid(),
  wedding_id uuid not null default private.my_wedding_id(),
  budget_item_id uuid not null,
  amount_jmd integer not null check (amount_jmd between 1 and 2000000000),
  paid_on date not null check (paid_on between '2000-01-01' and '2099-12-31'),
  note text check (length(note) <= 200),
  edited_ms bigint not null default 0,
  revision bigint not null default 0,
  -- With the wedding in the key, another couple's item is as absent as a deleted one.
  constraint budget_item_gone foreign key (wedding_id, budget_item_id)
    references public.budget_items (wedding_id, id) on delete cascade
);
create index on public.payments (wedding_id, budget_item_id);
alter table public.payments enable row level security;
grant select, delete,
  insert (id, budget_item_id, amount_jmd, paid_on, note, edited_ms),
  update (budget_item_id, amount_jmd, paid_on, note, edited_ms)
  on public.payments to authenticated;
create policy "Couples keep" on public.payments to authenticated
  using (wedding_id = (select private.my_wedding_id()));
create trigger limit_rows before insert on public.payments
  for each row execute function private.limit_wedding_rows(2000, 'too_many_budget_payments');

call private.add_plan_table('payments', 'wedding_id');
insert into private.change_kinds (name, table_name, columns, creates, parent_column)
values ('payment', 'payments', '{budget_item_id,amount_jmd,paid_on,note}', true, 'budget_item_id');
