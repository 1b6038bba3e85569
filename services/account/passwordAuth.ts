import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  reauthenticateWithCredential,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  updatePassword,
  verifyBeforeUpdateEmail,
} from 'firebase/auth';

import { requireCurrentUser } from '@/services/account/currentUser';
import { getFirebase } from '@/services/firebase';
import { isCredentialError } from '@/shared/account/authErrors';
import { throwFieldRefusal } from '@/shared/refusals';

export async function signUpWithPassword({
  email,
  newPassword,
}: Record<'email' | 'newPassword', string>): Promise<void> {
  const { user } = await createUserWithEmailAndPassword(getFirebase().auth, email, newPassword);
  // The account exists even if this fails, and Settings can send the link again.
  await sendEmailVerification(user).catch(() => undefined);
}

export async function signInWithPassword({
  email,
  password,
}: Record<'email' | 'password', string>): Promise<void> {
  await signInWithEmailAndPassword(getFirebase().auth, email, password);
}

/** Also resolves for an unknown `email`, so that it does not reveal who is a member. */
export async function sendPasswordResetLink({ email }: Record<'email', string>): Promise<void> {
  try {
    await sendPasswordResetEmail(getFirebase().auth, email);
  } catch (error) {
    if (!isCredentialError(error)) throw error;
  }
}

export async function sendVerificationLink(): Promise<void> {
  await sendEmailVerification(await requireCurrentUser());
}

export async function reauthenticateWithPassword({ password }: Record<'password', string>): Promise<void> {
  const user = await requireCurrentUser();
  try {
    await reauthenticateWithCredential(user, EmailAuthProvider.credential(user.email ?? '', password));
  } catch (error) {
    if (isCredentialError(error)) throwFieldRefusal('password', 'wrongPassword');
    throw error;
  }
}

/** The address changes only once the member opens the link sent to `email`. */
export async function requestEmailChange({
  email,
  password,
}: Record<'email' | 'password', string>): Promise<void> {
  const user = await requireCurrentUser();
  if (email === user.email) throwFieldRefusal('email', 'emailUnchanged');
  await reauthenticateWithPassword({ password });
  await verifyBeforeUpdateEmail(user, email);
}

export async function changePassword({
  password,
  newPassword,
}: Record<'password' | 'newPassword', string>): Promise<void> {
  await reauthenticateWithPassword({ password });
  await updatePassword(await requireCurrentUser(), newPassword);
}
