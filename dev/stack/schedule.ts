// What supabase/schedule.sql does on a hosted project.
const SCHEDULED_FUNCTIONS = ['push-send', 'release-stock'];
const MINUTE_MS = 60_000;

export const SCHEDULE_SECRET = 'the-local-schedule';

export async function callAsSchedule(apiUrl: string, name: string): Promise<void> {
  const response = await fetch(`${apiUrl}/functions/v1/${name}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', 'X-Schedule-Secret': SCHEDULE_SECRET },
    body: '{}',
  });
  const answer = await response.text();
  if (!response.ok) throw new Error(`The scheduled call of ${name} failed: ${answer}`);
}

export function startSchedule(apiUrl: string): void {
  setInterval(() => {
    for (const name of SCHEDULED_FUNCTIONS) callAsSchedule(apiUrl, name).catch(console.error);
  }, MINUTE_MS);
}
