import { isProblem } from '@/domain/problem';
import * as auth from '@/services/auth';
import { beginSession } from './session';

type Credentials = Parameters<typeof auth.signUp>[0];
type Next = 'signedIn' | 'enterCode';
export type CodePurpose = 'signIn' | 'recovery';

export async function createAccount(credentials: Credentials): Promise<Next> {
  const identity = await auth.signUp(credentials);
  if (!identity) return 'enterCode';
  await beginSession(identity);
  return 'signedIn';
}

export async function signIn(credentials: Credentials): Promise<Next> {
  try {
    await beginSession(await auth.signInWithPassword(credentials));
    return 'signedIn';
  } catch (error) {
    if (!isProblem(error, 'email_not_confirmed')) throw error;
    await auth.emailSignInCode(credentials.email);
    return 'enterCode';
  }
}

export function emailCode(email: string, purpose: CodePurpose): Promise<void> {
  return purpose === 'recovery' ? auth.emailRecoveryCode(email) : auth.emailSignInCode(email);
}

export async function signInWithCode(email: string, code: string): Promise<void> {
  await beginSession(await auth.verifyCode(email, code, 'email'));
}

// A code works once, so it is not checked again when only the new password was refused.
let proven: { code: string; identity: auth.Identity } | null = null;

/** A right code signs the client in, which must not outlast a recovery that was left unfinished. */
export function abandonRecovery(): void {
  if (proven) auth.signOutHere();
  proven = null;
}

export async function recoverAccount(
  { email, password }: Credentials,
  code: string,
): Promise<void> {
  if (proven?.code !== code || proven.identity.email !== email) {
    proven = { code, identity: await auth.verifyCode(email, code, 'recovery') };
  }
  const { identity } = proven;
  await auth.changePassword(password);
  proven = null;
  await beginSession(identity);
}
