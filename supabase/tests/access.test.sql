-- Tries every cell of access/matrix.psql, and fails if the schema holds anything that it lacks.
begin;
select no_plan();

create schema trial;
set local search_path = trial, public, extensions;
-- As the Storage API does before it deletes.
set local storage.allow_delete_query = 'true';
\ir access/world.psql
\ir access/trials.psql
\ir access/matrix.psql
grant usage on schema trial to public;
grant execute on function id, photo, listing_details to public;

create view relations as
  select oid, relname::text collate "default" as name, relnamespace::regnamespace::text as schema
  from pg_class where relkind in ('r', 'p', 'v', 'm', 'f')
    and oid not in (select objid from pg_depend where deptype = 'e');
create view routines as
  select oid, proname::text collate "default" as name, pronamespace::regnamespace::text as schema
  from pg_proc where oid not in (select objid from pg_depend where deptype = 'e')
    -- The light emulator's own.
    and proname <> '_local_admin';

select set_eq($$select name from relations where schema = 'public'$$,
  $$select name from table_access where name <> 'storage.objects'$$, 'the matrix has every table and view');
select bag_eq($$select name from routines where schema = 'public'$$,
  'select distinct name from function_access', 'and every function, none of them overloaded');
select set_eq('select id from storage.buckets',
  $$select split_part(condition, '''', 2) from table_access where name = 'storage.objects'$$, 'and every bucket');
select set_eq('select id from storage.buckets where public', array['catalogue'], 'of which only one is public');
select set_eq($$
  select name from relations, people where schema = 'private' and person <> 'server'
    and (has_any_column_privilege(role, oid, 'select, insert, update') or has_table_privilege(role, oid, 'delete'))
  union
  select name from routines, people where schema = 'private' and person <> 'server'
    and has_function_privilege(role, oid, 'execute')$$,
  'select name from private_access', 'and all that clients may use of the private schema');

select is(
  (select jsonb_object_agg(person, try_table(person, name::regclass, condition)) from people),
  to_jsonb(table_access) - 'name' - 'condition', format('%s where %s', name, condition))
from table_access;

select is(
  (select jsonb_object_agg(person, try_function(person, name, arguments)) from people),
  to_jsonb(function_access) - 'name' - 'arguments', format('%s(%s)', name, arguments))
from function_access;

create table tried_columns as
  select name, field, try_column(relation, field, assignable) as use
  from relations join fields on relation = oid where schema = 'public';
select set_eq($$select * from tried_columns where use <> ''$$, $$
  select name, unnest(written), 'written' from column_access
  union all select name, unnest(set_once), 'set once' from column_access
  union all select name, unnest(hidden), 'hidden' from column_access$$,
  'clients read and write just the columns in the matrix');

select * from finish();
rollback;
