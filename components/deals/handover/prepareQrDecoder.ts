/** Phones decode QR codes natively, so only the web version has anything to prepare. */
export function prepareQrDecoder(): void {}
