import {
  isAuthRetryableFetchError,
  type AuthError,
  type SupabaseClient,
  type User,
} from '@supabase/supabase-js';
import { isProblem, Problem } from '@/domain/problem';
import { hasStoredSession, supabase } from '@/lib/supabase';

export interface Identity {
  id: string;
  email: string;
}

interface Credentials {
  email: string;
  password: string;
}

function codeOf(error: AuthError): string {
  if (!isAuthRetryableFetchError(error)) return error.code ?? 'server';
  return error.message === 'timeout' ? 'timeout' : 'unreachable';
}

// Offline, a sign-out can take half a minute, and must not then remove the next person's session.
let signingOut: Promise<unknown> = Promise.resolve();

async function succeed<Result extends { error: AuthError | null }>(
  call: (auth: SupabaseClient['auth']) => Promise<Result>,
): Promise<Result> {
  await signingOut;
  const result = await call(supabase().auth);
  if (result.error) throw new Problem(codeOf(result.error), { cause: result.error });
  return result;
}

function identityOf(user: User | null): Identity {
  if (!user?.email) throw new Problem('server');
  return { id: user.id, email: user.email };
}

/** Gives null where the project wants the address confirmed with a code first. */
export async function signUp(credentials: Credentials): Promise<Identity | null> {
  const { data } = await succeed((auth) => auth.signUp(credentials));
  // With confirmation on, a taken address gets a made-up user and no mail.
  if (!data.session && data.user?.identities?.length === 0)
    throw new Problem('user_already_exists');
  return data.session ? identityOf(data.user) : null;
}

export async function signInWithPassword(credentials: Credentials): Promise<Identity> {
  const { data } = await succeed((auth) => auth.signInWithPassword(credentials));
  return identityOf(data.user);
}

export async function emailSignInCode(email: string): Promise<void> {
  await succeed((auth) => auth.signInWithOtp({ email }));
}

/** A sign-in code would confirm the address too, but Auth erases the password when it sends one. */
export async function emailConfirmationCode(email: string): Promise<void> {
  await succeed((auth) => auth.resend({ type: 'signup', email }));
}

export async function emailRecoveryCode(email: string): Promise<void> {
  await succeed((auth) => auth.resetPasswordForEmail(email));
}

export async function verifyCode(
  email: string,
  token: string,
  type: 'email' | 'recovery',
): Promise<Identity> {
  const { data } = await succeed((auth) => auth.verifyOtp({ email, token, type }));
  return identityOf(data.user);
}

export async function changePassword(password: string): Promise<void> {
  try {
    await succeed((auth) => auth.updateUser({ password }));
  } catch (error) {
    if (!isProblem(error, 'same_password')) throw error;
  }
}

/** Leaves the user's other phones signed in. */
export function signOutHere(): void {
  signingOut = Promise.allSettled([supabase().auth.signOut({ scope: 'local' })]);
}

/** Calls back when the sign-in is gone for good. A token that has only expired does not count. */
export function onSignInLost(listener: () => void): () => void {
  void hasStoredSession().then((stored) => stored || listener());
  const { data } = supabase().auth.onAuthStateChange((event) => {
    if (event === 'SIGNED_OUT') listener();
  });
  return () => data.subscription.unsubscribe();
}
