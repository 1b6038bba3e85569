import type { ReactElement } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { colors } from '@/constants/theme';

/** Gives the required four modules of quiet zone to a symbol of 25 or more modules. */
const QUIET_ZONE_RATIO = 4 / 33;

interface QrCodeProps {
  value: string;
  label: string;
  /** Side length in points, including the quiet zone. */
  size?: number;
}

export function QrCode({ value, label, size = 280 }: QrCodeProps): ReactElement {
  const quietZone = Math.ceil(size * QUIET_ZONE_RATIO);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      accessibilityIgnoresInvertColors
      className="self-center rounded-md bg-page"
      style={{ padding: quietZone }}
    >
      <QRCode value={value} size={size - 2 * quietZone} color={colors.ink} backgroundColor={colors.page} />
    </View>
  );
}
