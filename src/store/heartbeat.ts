import { queryClient } from '@/lib/queryClient';
import { serialised } from '@/lib/turns';
import { fetchRevisions } from '@/services/plan';
import { recheckConnection, useConnection } from './connection';
import { flushLanes } from './lanes';
import { syncPlan, usePlan } from './plan';

const INTERVAL_MS = 10_000;
const INTERVAL_WITH_PUSH_MS = 30_000;

/** The last revision seen of each topic. Null while nobody is signed in. */
let seen: Map<string, number> | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;
let isPushWorking = (): boolean => false;

/** Each push prompts a check of its own, so fewer routine ones are needed. */
export function slowHeartbeatWhile(pushIsWorking: () => boolean): void {
  isPushWorking = pushIsWorking;
}

async function refreshChangedTopics(): Promise<void> {
  const revisions = new Map(
    (await fetchRevisions()).map(({ topic, revision }) => [topic, revision]),
  );
  for (const [topic, revision] of revisions) {
    // A query joins a topic by starting its key with the topic's name.
    if (seen?.get(topic) !== revision) void queryClient.invalidateQueries({ queryKey: [topic] });
    seen?.set(topic, revision);
  }
  const plan = usePlan.getState();
  if (plan.failure || revisions.get('plan') !== plan.revision) await syncPlan();
}

function noteFailure(failure: unknown): void {
  // A device with no plan yet has nothing else to show.
  if (seen && usePlan.getState().revision === 0) usePlan.setState({ failure });
  recheckConnection();
}

/** Sends what is waiting and asks, in one tiny call, what changed elsewhere. Never throws. */
export const checkForChanges = serialised(async () => {
  clearTimeout(timer);
  const { online, foreground } = useConnection.getState();
  if (!seen || !online || !foreground) return;
  void flushLanes();
  await refreshChangedTopics().catch(noteFailure);
  const interval = isPushWorking() ? INTERVAL_WITH_PUSH_MS : INTERVAL_MS;
  if (seen) timer = setTimeout(() => void checkForChanges(), interval);
});

/** Gives the function that stops it. */
export function startHeartbeat(): () => void {
  seen = new Map();
  void checkForChanges();
  const unsubscribe = useConnection.subscribe((now, before) => {
    // Android stops timers in the background, so an edit just made would wait for the return.
    if (before.foreground && !now.foreground) void flushLanes();
    if (now.online !== before.online || now.foreground !== before.foreground)
      void checkForChanges();
  });
  return () => {
    seen = null;
    clearTimeout(timer);
    unsubscribe();
  };
}
