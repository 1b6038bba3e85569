import { expect, test } from 'vitest';

import { passwordChangeSchema, passwordResetSchema, signInSchema, signUpSchema } from './credentials';

test.each([
  ' Ana@Example.COM ',
  'ana@example.com\n',
  '\u200eana@example.com\u200b',
  'Ana Silva <ana@example.com>',
  'mailto:ana@example.com',
  'ａｎａ＠ｅｘａｍｐｌｅ．ｃｏｍ',
])('the pasted e-mail %j is normalized', (email) => {
  expect(passwordResetSchema.parse({ email })).toEqual({ email: 'ana@example.com' });
});

test.each(["o'neill+valisa@mail.example.co.uk", 'ana@xn--e1afmkfd.xn--p1ai'])('%j is accepted', (email) => {
  expect(passwordResetSchema.parse({ email })).toEqual({ email });
});

test.each(['', 'ana', 'ana@example', 'ana@example,com', 'ana silva@example.com', 'a@b.com, c@d.com'])(
  '%j is refused with an example',
  (email) => {
    expect(passwordResetSchema.safeParse({ email }).error?.issues[0]?.message).toContain('name@example.com');
  },
);

test('a password keeps its spaces and case', () => {
  expect(signInSchema.parse({ email: 'ana@example.com', password: ' Two Words ' }).password).toBe(
    ' Two Words ',
  );
});

test('a short new password is refused with the minimum length', () => {
  const { error } = signUpSchema.safeParse({ email: 'ana@example.com', newPassword: 'x'.repeat(7) });
  expect(error?.issues).toMatchObject([{ path: ['newPassword'], message: 'Use at least 8 characters' }]);
});

test('a new password must differ from the current one', () => {
  const password = 'x'.repeat(8);
  expect(passwordChangeSchema.safeParse({ password, newPassword: password }).success).toBe(false);
});
