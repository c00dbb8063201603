begin;
select plan(13);

insert into auth.users (id, email) values
  ('aaaaaaaa-0000-4000-8000-000000000001', 'first.couple@example.com'),
  ('aaaaaaaa-0000-4000-8000-000000000002', 'second.couple@example.com');

create function pg_temp.sign_in(id text) returns void language sql as $$
  select set_config('request.jwt.claim.sub', id, true),
    set_config('request.jwt.claims', json_build_object('sub', id)::text, true)
$$;
grant execute on function pg_temp.sign_in to authenticated;
grant execute on all functions in schema extensions to authenticated;
set local role authenticated;

select pg_temp.sign_in('aaaaaaaa-0000-4000-8000-000000000001');
select create_wedding('{Tanya,Andre}', 'St Ann', 1500000, '2027-01-07', '2027-04-17');
select is((select count(*) from tasks where preset), 40::bigint, 'a new wedding gets the presets');
delete from tasks where "order" = 1;
select create_wedding('{Other,Names}', 'Portland', 1, '2027-01-07');
select is((select count(*) from tasks), 39::bigint, 'a second first run brings no deleted preset back');
select is((select partner_names from weddings), '{Tanya,Andre}'::text[], 'and changes no detail');

insert into guests (id, name) values ('bbbbbbbb-0000-4000-8000-000000000001', 'Aunt Pearl');
select throws_ok($$update users set role = 'staff'$$, '42501', null, 'nobody changes their own role');
select throws_ok($$update weddings set rsvp_token = 'easy'$$, '42501', null, 'the server owns the token');
select throws_ok($$update guests set invited_at = now()$$, '42501', null, 'and the invitation state');

select pg_temp.sign_in('aaaaaaaa-0000-4000-8000-000000000002');
select is_empty('select id from weddings union select id from tasks union select id from guests',
  'another couple reads none of it');
select results_eq('select email from users', array['second.couple@example.com'], 'nor the user');
select throws_ok($$select sync_plan('aaaaaaaa-0000-4000-8000-000000000001', 0, '[]')$$, 'signed_out',
  'nor pulls as them');

select create_wedding('{Simone,Troy}', 'Portland', 900000, '2027-01-07');
select is(
  sync_plan(auth.uid(), 0, jsonb_build_array(jsonb_build_object(
    'id', gen_random_uuid(), 'kind', 'guest', 'recordId', 'bbbbbbbb-0000-4000-8000-000000000001',
    'editedMs', 9e12::bigint, 'fields', '{"name": "Taken", "side": "shared", "allowance": 1}'::jsonb)))
    #>> '{verdicts,0,outcome}',
  'refused', 'nor syncs over their guest');
update guests set name = 'Taken';
delete from tasks;

select pg_temp.sign_in('aaaaaaaa-0000-4000-8000-000000000001');
select results_eq('select name from guests', array['Aunt Pearl'], 'the guest is unchanged');
select is((select count(*) from tasks), 39::bigint, 'and so are the tasks');

reset role;
delete from auth.users where id = 'aaaaaaaa-0000-4000-8000-000000000001';
select is_empty($$select from guests where id = 'bbbbbbbb-0000-4000-8000-000000000001'$$,
  'a plan goes with its account');

select * from finish();
rollback;
