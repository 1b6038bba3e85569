import { beforeEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { type BarcodeScanningResult, CameraView } from 'expo-camera';

import { ScanQrScreen } from '@/components/deals/handover/ScanQrScreen';
import { sendCommand } from '@/services/commands';
import { formatHandoverQr } from '@/shared/deals/handoverQr';
import { createRefusal } from '@/shared/refusals';
import { buildSampleDeal } from '@/test/samples/deal';

jest.mock('expo-camera', () => ({
  CameraView: jest.fn(() => null),
  useCameraPermissions: () => [{ granted: true }],
}));
jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.mock('@/hooks/people/useMemberCard', () => ({ useMemberCard: () => ({ name: 'Ana Silva' }) }));
jest.mock('@/hooks/useIsOffline', () => ({ useIsOffline: () => false }));
jest.mock('@/services/commands', () => ({ sendCommand: jest.fn(), createId: () => String(Math.random()) }));

const FRAME_COUNT = 30;
const DEAL = buildSampleDeal({ state: 'in_transit' });
const QR = { dealId: DEAL.id, token: 'a'.repeat(43) };
const sendCommandMock = jest.mocked(sendCommand);

async function scanFrames(data: string) {
  const cameraProps = jest.mocked(CameraView).mock.lastCall?.[0];
  await act(async () => {
    for (let frame = 0; frame < FRAME_COUNT; frame += 1)
      cameraProps?.onBarcodeScanned?.({ data } as BarcodeScanningResult);
  });
}

beforeEach(async () => {
  sendCommandMock.mockReset().mockResolvedValue({ ok: true, value: {} });
  await render(<ScanQrScreen deal={DEAL} />);
});

test('the scanner names the goods and the buyer', () => {
  expect(screen.queryByText(DEAL.title)).not.toBeNull();
  expect(screen.queryByText(/For Ana Silva/)).not.toBeNull();
});

test('a QR that is read in 30 frames sends one command', async () => {
  await scanFrames(formatHandoverQr(QR));
  expect(sendCommandMock.mock.calls).toEqual([['confirmHandoverByToken', QR, expect.any(String)]]);
});

test('an expired QR that stays in view is not sent again', async () => {
  sendCommandMock.mockResolvedValue({ ok: false, refusal: createRefusal('handoverCodeExpired') });
  await scanFrames(formatHandoverQr(QR));
  await scanFrames(formatHandoverQr(QR));
  expect(sendCommandMock).toHaveBeenCalledTimes(1);
});

test.each([
  { kind: 'a shop’s QR', text: 'https://shop.example/menu', expectedMessage: /not a Valisa code/ },
  {
    kind: 'another deal’s QR',
    text: formatHandoverQr({ ...QR, dealId: 'otherDeal' }),
    expectedMessage: /does not belong to this deal/,
  },
])('$kind is refused without a command', async ({ text, expectedMessage }) => {
  await scanFrames(text);
  expect(screen.queryByText(expectedMessage)).not.toBeNull();
  expect(sendCommandMock).not.toHaveBeenCalled();
});

test('the scanner accepts the right QR after a wrong one', async () => {
  await scanFrames('https://shop.example/menu');
  expect(screen.queryByLabelText('Camera view')).not.toBeNull();
  await scanFrames(formatHandoverQr(QR));
  expect(screen.queryByText('Released')).not.toBeNull();
});

test('Retry after a lost reply sends the QR again with the same command id', async () => {
  sendCommandMock.mockResolvedValueOnce({ ok: false, refusal: createRefusal('noReply') });
  await scanFrames(formatHandoverQr(QR));
  await fireEvent.press(screen.getByText('Retry'));
  await scanFrames(formatHandoverQr(QR));
  const [firstCall, secondCall] = sendCommandMock.mock.calls;
  expect(secondCall).toEqual(firstCall);
});
