begin;
select plan(6);
grant execute on all functions in schema extensions to anon;

insert into vendors (id, name, category, parish, published)
values ('dddddddd-0000-4000-8000-000000000001', 'Midnight Lawn', 'venue', 'St Ann', true);
insert into deals (vendor_id, title, starts_at, ends_at, published) values
  ('dddddddd-0000-4000-8000-000000000001', 'January', '2020-01-01', '2020-01-31', true),
  ('dddddddd-0000-4000-8000-000000000001', 'February', '2020-02-01', '2020-02-29', true);

-- Until the rollback, the two functions that read the clock read a setting instead.
do $$
declare
  reader regproc;
begin
  foreach reader in array '{private.jamaica_date, private.is_running}'::regproc[] loop
    execute replace(pg_get_functiondef(reader), 'now()', $now$current_setting('test.now')::timestamptz$now$);
  end loop;
end $$;
set local role anon;

set local test.now = '2020-01-31 23:00-05';
select is(array(select title from deals where ends_at < '2021-01-01'), '{January}',
  'at 11 pm in Jamaica, a deal that ends today shows and one that starts tomorrow does not');
select is(array(select title from running_deals(9, 'dddddddd-0000-4000-8000-000000000001')), '{January}',
  'and the list agrees');

set local test.now = '2020-02-01 00:00-05';
select is(array(select title from deals where ends_at < '2021-01-01'), '{February}', 'at midnight they swap');
select is(array(select title from running_deals(9, 'dddddddd-0000-4000-8000-000000000001')), '{February}',
  'and the list agrees');

set local test.now = '2020-02-29 23:59:59-05';
set local time zone 'Pacific/Auckland';
select is(array(select title from deals where ends_at < '2021-01-01'), '{February}',
  'the time zone of the connection plays no part');
set local test.now = '2020-03-01 00:00-05';
select is_empty($$select title from deals where ends_at < '2021-01-01'$$, 'an ended deal is gone');

select * from finish();
rollback;
