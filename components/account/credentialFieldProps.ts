import type { TextFieldProps } from '@/components/ui';
import { LIMITS } from '@/shared/limits';

// The keyboard and password-manager hints of each kind of credential field.

export const EMAIL_FIELD_PROPS = {
  label: 'E-mail',
  inputMode: 'email',
  autoComplete: 'email',
  textContentType: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies Partial<TextFieldProps>;

export const PASSWORD_FIELD_PROPS = {
  label: 'Password',
  isPassword: true,
  autoComplete: 'current-password',
} satisfies Partial<TextFieldProps>;

export const NEW_PASSWORD_FIELD_PROPS = {
  label: 'Password',
  hint: `At least ${LIMITS.minPasswordLength} characters. A few unrelated words work well.`,
  isPassword: true,
  autoComplete: 'new-password',
} satisfies Partial<TextFieldProps>;

/** Keeps the keyboard open while `onSubmitEditing` focuses the next field. */
export const NEXT_KEY_PROPS = {
  enterKeyHint: 'next',
  submitBehavior: 'submit',
} satisfies Partial<TextFieldProps>;
