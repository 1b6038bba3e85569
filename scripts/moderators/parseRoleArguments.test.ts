import { expect, test } from 'vitest';

import { parseRoleArguments } from '@/scripts/moderators/parseRoleArguments';

const OPTIONS = ['--project', 'demo-valisa', '--reason', 'Joined the team'];

test('"grant" selects the moderator role for a normalised e-mail address', () => {
  expect(parseRoleArguments(['grant', ' Ana@Example.COM ', ...OPTIONS])).toEqual({
    email: 'ana@example.com',
    role: 'moderator',
    reason: 'Joined the team',
    projectId: 'demo-valisa',
  });
});

test('"remove" selects the member role', () => {
  expect(parseRoleArguments(['remove', 'ana@example.com', ...OPTIONS]).role).toBe('member');
});

test.for<[string[], string]>([
  [[], 'Usage: npm run moderator'],
  [['grant', ...OPTIONS], 'e-mail address'],
  [['promote', 'ana@example.com', ...OPTIONS], 'The action must be "grant" or "remove"'],
  [['grant', 'ana', ...OPTIONS], 'The e-mail address is not valid'],
  [['grant', 'ana@example.com', '--reason', 'Joined'], '--project is required'],
  [['grant', 'ana@example.com', '--project', 'demo-valisa'], 'Reason is required'],
  [['grant', 'ana@example.com', ...OPTIONS, '--dry-run'], 'dry-run'],
])('%j is refused with "%s"', ([args, message]) => {
  expect(() => parseRoleArguments(args)).toThrow(message);
});
