import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

/** The address by which the processor sends the buyer back to a screen. */
export function returnUrlTo(path: string): string {
  return createURL(path);
}

/** Resolves when the buyer is back, however they left the page. */
export async function openCardPage(url: string, returnUrl: string): Promise<void> {
  // A session that shares no cookies spares iOS its question about signing in.
  await openAuthSessionAsync(url, returnUrl, { preferEphemeralSession: true, showInRecents: true });
}
