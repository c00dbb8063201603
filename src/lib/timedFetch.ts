import { Problem } from '@/domain/problem';

const ANSWER_WITHIN_MS = { auth: 15_000, rest: 20_000, other: 40_000 };

function limitFor(url: string): number {
  if (url.includes('/auth/v1/')) return ANSWER_WITHIN_MS.auth;
  return url.includes('/rest/v1/') ? ANSWER_WITHIN_MS.rest : ANSWER_WITHIN_MS.other;
}

/** Gives up on a request that patchy signal left hanging, and says which way it failed. */
export const timedFetch: typeof fetch = async (input, init) => {
  const deadline = AbortSignal.timeout(
    limitFor(input instanceof Request ? input.url : String(input)),
  );
  const signal = init?.signal ? AbortSignal.any([deadline, init.signal]) : deadline;
  try {
    return await fetch(input, { ...init, signal });
  } catch (cause) {
    if (init?.signal?.aborted) throw cause;
    throw new Problem(deadline.aborted ? 'timeout' : 'unreachable', { cause });
  }
};
