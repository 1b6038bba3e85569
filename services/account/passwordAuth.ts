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
import type * as z from 'zod';

import { requireCurrentUser } from '@/services/account/currentUser';
import { getFirebase } from '@/services/firebase';
import { isCredentialError } from '@/shared/account/authErrors';
import type {
  emailChangeSchema,
  passwordChangeSchema,
  passwordResetSchema,
  reauthenticationSchema,
  signInSchema,
  signUpSchema,
} from '@/shared/account/credentials';
import { throwFieldRefusal } from '@/shared/refusals';

export async function signUpWithPassword({
  email,
  newPassword,
}: z.output<typeof signUpSchema>): Promise<void> {
  const { user } = await createUserWithEmailAndPassword(getFirebase().auth, email, newPassword);
  // The account exists even if this fails, and Settings can send the link again.
  await sendEmailVerification(user).catch(() => undefined);
}

export async function signInWithPassword({ email, password }: z.output<typeof signInSchema>): Promise<void> {
  await signInWithEmailAndPassword(getFirebase().auth, email, password);
}

/** Also resolves for an unknown `email`, so that it does not reveal who is a member. */
export async function sendPasswordResetLink({ email }: z.output<typeof passwordResetSchema>): Promise<void> {
  try {
    await sendPasswordResetEmail(getFirebase().auth, email);
  } catch (error) {
    if (!isCredentialError(error)) throw error;
  }
}

export async function sendVerificationLink(): Promise<void> {
  await sendEmailVerification(await requireCurrentUser());
}

export async function reauthenticateWithPassword({
  password,
}: z.output<typeof reauthenticationSchema>): Promise<void> {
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
}: z.output<typeof emailChangeSchema>): Promise<void> {
  const user = await requireCurrentUser();
  if (email === user.email) throwFieldRefusal('email', 'emailUnchanged');
  await reauthenticateWithPassword({ password });
  await verifyBeforeUpdateEmail(user, email);
}

export async function changePassword({
  password,
  newPassword,
}: z.output<typeof passwordChangeSchema>): Promise<void> {
  await reauthenticateWithPassword({ password });
  await updatePassword(await requireCurrentUser(), newPassword);
}
