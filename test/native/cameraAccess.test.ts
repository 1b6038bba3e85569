import { expect, jest, test } from '@jest/globals';
import { renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { useCameraAccess } from '@/hooks/deals/useCameraAccess';

const mockRefreshPermission = jest.fn();

jest.mock('expo-camera', () => ({
  useCameraPermissions: () => [{ granted: false }, undefined, mockRefreshPermission],
}));

test('a denied camera permission is read again when the app becomes active', async () => {
  await renderHook(useCameraAccess);
  const [, handleStateChange] = jest.mocked(AppState).addEventListener.mock.lastCall ?? [];
  handleStateChange?.('active');
  expect(mockRefreshPermission).toHaveBeenCalledTimes(1);
});
