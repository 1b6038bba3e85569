import { fireEvent, screen } from '@testing-library/react-native';

import type { CommandName } from '@/shared/commands/table';
import { finishLoading } from '@/test/native/routes/startApp';
import { callableMock } from '@/test/native/support/fakeFirebase';

export async function pressButton(name: string | RegExp) {
  await fireEvent.press(screen.getByRole('button', { name }));
  await finishLoading();
}

export function listSentInputs(commandName: CommandName) {
  return callableMock.mock.calls.flatMap(([{ name, input }]) => (name === commandName ? input : []));
}
