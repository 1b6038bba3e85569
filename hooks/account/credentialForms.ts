import type { FieldValues, UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';

import { useAuthRequest } from '@/hooks/account/useAuthRequest';
import type { CommandStatus } from '@/hooks/commands/useCommand';
import { useSchemaForm } from '@/hooks/commands/useSchemaForm';
import {
  changePassword,
  reauthenticateWithPassword,
  requestEmailChange,
  sendPasswordResetLink,
  signInWithPassword,
  signUpWithPassword,
} from '@/services/account/passwordAuth';
import {
  emailChangeSchema,
  passwordChangeSchema,
  passwordResetSchema,
  reauthenticationSchema,
  signInSchema,
  signUpSchema,
} from '@/shared/account/credentials';

interface CredentialForm<Values extends FieldValues> extends Pick<
  UseFormReturn<Values, unknown, Values>,
  'control' | 'setFocus'
> {
  /** Omits a refusal that is shown beside its field. */
  status: CommandStatus;
  submitForm: () => void;
}

interface CredentialFormOptions<Values> {
  schema: z.ZodType<Values>;
  defaultValues: NoInfer<Values>;
  sendRequest: (values: Values) => Promise<void>;
  onSuccess?: (values: Values) => void;
}

function useCredentialForm<Values extends FieldValues>({
  schema,
  defaultValues,
  sendRequest,
  onSuccess,
}: CredentialFormOptions<Values>): CredentialForm<Values> {
  const { isPending, refusal, run } = useAuthRequest();
  const { control, setFocus, handleSubmit } = useSchemaForm({ schema, defaultValues, refusal });
  const validateAndSend = handleSubmit((values) =>
    run(() => sendRequest(values).then(() => onSuccess?.(values))),
  );
  const status = { isPending, refusal: refusal?.field ? null : refusal };
  return { control, setFocus, status, submitForm: () => void validateAndSend() };
}

export function useSignUpForm(): CredentialForm<z.output<typeof signUpSchema>> {
  return useCredentialForm({
    schema: signUpSchema,
    defaultValues: { email: '', newPassword: '' },
    sendRequest: signUpWithPassword,
  });
}

export function useSignInForm(): CredentialForm<z.output<typeof signInSchema>> {
  return useCredentialForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    sendRequest: signInWithPassword,
  });
}

export function usePasswordResetForm(
  initialEmail: string,
  onLinkSent: (email: string) => void,
): CredentialForm<z.output<typeof passwordResetSchema>> {
  return useCredentialForm({
    schema: passwordResetSchema,
    defaultValues: { email: initialEmail },
    sendRequest: sendPasswordResetLink,
    onSuccess: ({ email }) => onLinkSent(email),
  });
}

export function useReauthenticationForm(
  onSuccess: () => void,
): CredentialForm<z.output<typeof reauthenticationSchema>> {
  return useCredentialForm({
    schema: reauthenticationSchema,
    defaultValues: { password: '' },
    sendRequest: reauthenticateWithPassword,
    onSuccess,
  });
}

export function useEmailChangeForm(
  onLinkSent: (email: string) => void,
): CredentialForm<z.output<typeof emailChangeSchema>> {
  return useCredentialForm({
    schema: emailChangeSchema,
    defaultValues: { email: '', password: '' },
    sendRequest: requestEmailChange,
    onSuccess: ({ email }) => onLinkSent(email),
  });
}

export function usePasswordChangeForm(
  onSuccess: () => void,
): CredentialForm<z.output<typeof passwordChangeSchema>> {
  return useCredentialForm({
    schema: passwordChangeSchema,
    defaultValues: { password: '', newPassword: '' },
    sendRequest: changePassword,
    onSuccess,
  });
}
