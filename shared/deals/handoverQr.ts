/** Not a URL, so no camera app or browser can open it. */
const QR_PATTERN = /^VALISA-HANDOVER ([\w-]{1,200}) ([\w-]{43})$/;

interface HandoverQr {
  dealId: string;
  token: string;
}

export function formatHandoverQr({ dealId, token }: HandoverQr): string {
  return `VALISA-HANDOVER ${dealId} ${token}`;
}

/** Returns null when `text` is not the content of a handover QR. */
export function parseHandoverQr(text: string): HandoverQr | null {
  const [, dealId, token] = QR_PATTERN.exec(text) ?? [];
  return dealId && token ? { dealId, token } : null;
}
