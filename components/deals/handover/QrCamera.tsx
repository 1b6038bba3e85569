import { type BarcodeSettings, CameraView } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { prepareQrDecoder } from '@/components/deals/handover/prepareQrDecoder';

const SCANNER_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };

prepareQrDecoder();

interface QrCameraProps {
  /** Called for every frame in which a QR code is readable. */
  onScan: (text: string) => void;
  onError: () => void;
}

export function QrCamera({ onScan, onError }: QrCameraProps): ReactElement {
  const isFocused = useIsFocused();
  return (
    <View
      accessible
      role="img"
      aria-label="Camera view"
      className="aspect-square items-center justify-center overflow-hidden rounded-md bg-ink"
    >
      {isFocused && (
        <CameraView
          style={StyleSheet.absoluteFill}
          facing="back"
          barcodeScannerSettings={SCANNER_SETTINGS}
          onBarcodeScanned={({ data }) => onScan(data)}
          onMountError={onError}
        />
      )}
      <View className="h-[260px] w-[260px] rounded-lg border-4 border-accent" />
    </View>
  );
}
