import { prepareZXingModule } from 'barcode-detector';
import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

/** Makes expo-camera load its QR decoder from the app's own assets instead of a CDN. */
export function prepareQrDecoder(): void {
  prepareZXingModule({ overrides: { locateFile: () => decoderUrl } });
}
