-- The minute schedule of a hosted project. Running it again replaces the job.
-- First store the project's address, and the same secret as the functions' SCHEDULE_SECRET:
--   select vault.create_secret('https://<project>.supabase.co', 'project_url');
--   select vault.create_secret('<the secret>', 'schedule_secret');
create extension if not exists pg_cron with schema pg_catalog;
create extension if not exists pg_net with schema extensions;

select cron.schedule('every-minute', '* * * * *', $$
  select net.http_post(
    url => (select decrypted_secret from vault.decrypted_secrets where name = 'project_url')
      || '/functions/v1/' || function_name,
    headers => jsonb_build_object(
      'Content-Type', 'application/json',
      'X-Schedule-Secret', (select decrypted_secret from vault.decrypted_secrets where name = 'schedule_secret')),
    body => '{}'::jsonb,
    timeout_milliseconds => 55000)
  from unnest(array['push-send', 'release-stock']) function_name
$$);
