-- Rules that hold for the whole schema. A failure names what breaks one.
begin;
select plan(4);

create temporary view own_relations as
  select * from pg_class where relnamespace::regnamespace::text in ('public', 'private')
    and oid not in (select objid from pg_depend where deptype = 'e');

select is_empty($$select relname from own_relations where relkind in ('r', 'p') and not relrowsecurity$$,
  'every table has row-level security');

select is_empty($$
  select relname from own_relations where relkind in ('v', 'm') and not exists (
    select from pg_options_to_table(reloptions) where option_name = 'security_invoker' and option_value::boolean)$$,
  'every view runs as its reader');

select is_empty($$
  select oid::regprocedure from pg_proc where pronamespace::regnamespace::text in ('public', 'private')
    and oid not in (select objid from pg_depend where deptype = 'e')
    and ('search_path=""' = any (proconfig)) is not true$$,
  'every function has a fixed, empty search path');

-- The index serves the deletion of the row referred to, which never happens in these two fixed lists.
select is_empty($$
  select conname from pg_constraint join own_relations on own_relations.oid = conrelid
  where contype = 'f' and confrelid <> all ('{public.parishes, private.plan_tables}'::regclass[]) and not exists (
    select from pg_index
    where indrelid = conrelid and (indkey::smallint[])[:cardinality(conkey) - 1] @> conkey
      and (indpred is null or pg_get_expr(indpred, indrelid) = format('(%s IS NOT NULL)', pg_get_indexdef(indexrelid, 1, true))))$$,
  'every foreign key has an index');

select * from finish();
rollback;
