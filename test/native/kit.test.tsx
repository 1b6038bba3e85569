import Ionicons from '@expo/vector-icons/Ionicons';
import { expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';

import { Button, Picture, UiProvider } from '@/components/ui';

test('the kit mounts with its native providers and handles a press', async () => {
  const onPress = jest.fn();
  await render(<Button label="Post a request" onPress={onPress} />, { wrapper: UiProvider });

  await userEvent.press(await screen.findByRole('button', { name: 'Post a request' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a picture that fails to load shows an icon', async () => {
  const iconGlyph = String.fromCodePoint(Number(Ionicons.glyphMap['image-outline']));
  await render(<Picture source={{ uri: 'file:///missing.jpg' }} label="Receipt" className="h-24 w-24" />, {
    wrapper: UiProvider,
  });
  const image = await screen.findByLabelText('Receipt');
  expect(screen.queryByText(iconGlyph, { includeHiddenElements: true })).toBeNull();

  await fireEvent(image, 'error', { nativeEvent: { error: 'Offline' } });

  expect(screen.getByText(iconGlyph, { includeHiddenElements: true })).toBeOnTheScreen();
});
