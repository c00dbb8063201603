import { isProblem } from '@/domain/problem';
import * as auth from '@/services/auth';
import { attempt } from './feedback';
import { beginSession } from './session';

type Credentials = Parameters<typeof auth.signUp>[0];
type Next = 'signedIn' | 'enterCode';

const CODE_SENDERS = {
  signIn: auth.emailSignInCode,
  confirmation: auth.emailConfirmationCode,
  recovery: auth.emailRecoveryCode,
};
export type CodePurpose = keyof typeof CODE_SENDERS;

// Auth keeps the password of an address's first sign-up, so this one is set once the address is proven.
let unconfirmed: Credentials | null = null;

function enter(identity: auth.Identity): Promise<void> {
  unconfirmed = null;
  return beginSession(identity);
}

export async function createAccount(credentials: Credentials): Promise<Next> {
  const identity = await auth.signUp(credentials);
  unconfirmed = identity ? null : credentials;
  if (!identity) return 'enterCode';
  await enter(identity);
  return 'signedIn';
}

export async function signIn(credentials: Credentials): Promise<Next> {
  unconfirmed = null;
  try {
    await enter(await auth.signInWithPassword(credentials));
    return 'signedIn';
  } catch (error) {
    if (!isProblem(error, 'email_not_confirmed')) throw error;
    await auth.emailConfirmationCode(credentials.email).catch((refusal: unknown) => {
      // The code that was only just sent still works.
      if (!isProblem(refusal, 'over_email_send_rate_limit')) throw refusal;
    });
    return 'enterCode';
  }
}

export function emailCode(email: string, purpose: CodePurpose): Promise<void> {
  if (purpose !== 'confirmation') unconfirmed = null;
  return CODE_SENDERS[purpose](email);
}

export async function signInWithCode(email: string, code: string): Promise<void> {
  const identity = await auth.verifyCode(email, code, 'email');
  if (unconfirmed?.email === email) attempt(auth.changePassword(unconfirmed.password));
  await enter(identity);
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
  await enter(identity);
}
