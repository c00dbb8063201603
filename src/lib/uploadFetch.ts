import { Problem } from '@/domain/problem';

/** Generous, as the last bytes count as sent while they still wait in the phone's buffers. */
const STALLED_AFTER_MS = 60_000;

export interface Watch {
  onProgress: (bytesSent: number) => void;
  signal: AbortSignal;
}

/** A `fetch` that reports what it has sent, and may take as long as it likes while bytes move. */
export function uploadFetch({ onProgress, signal }: Watch): typeof fetch {
  return (url, init) =>
    new Promise((resolve, reject) => {
      if (signal.aborted) return reject(new Problem('unreachable'));
      const request = new XMLHttpRequest();
      const abort = (): void => request.abort();
      let stall = setTimeout(abort, STALLED_AFTER_MS);
      signal.addEventListener('abort', abort);

      request.upload.onprogress = ({ loaded }) => {
        clearTimeout(stall);
        stall = setTimeout(abort, STALLED_AFTER_MS);
        onProgress(loaded);
      };
      request.onload = () =>
        resolve(new Response(request.responseText, { status: request.status }));
      request.onerror = () => reject(new Problem('unreachable'));
      request.onabort = request.ontimeout = () => reject(new Problem('timeout'));
      request.onloadend = () => {
        clearTimeout(stall);
        signal.removeEventListener('abort', abort);
      };

      request.open(init?.method ?? 'POST', String(url));
      new Headers(init?.headers).forEach((value, name) => request.setRequestHeader(name, value));
      request.send(init?.body as ArrayBuffer);
    });
}
