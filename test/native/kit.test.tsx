import { expect, jest, test } from '@jest/globals';
import { render, screen, userEvent } from '@testing-library/react-native';

import { Button, UiProvider } from '@/components/ui';

test('the kit mounts with its native providers and handles a press', async () => {
  const onPress = jest.fn();
  await render(<Button label="Post a request" onPress={onPress} />, { wrapper: UiProvider });

  await userEvent.press(await screen.findByRole('button', { name: 'Post a request' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});
