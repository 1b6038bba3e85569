export interface PayPalSettings {
  /** Origin of the REST API, without a trailing slash. */
  baseUrl: string;
  clientId: string;
  clientSecret: string;
  webhookId: string;
  /** Timeout of each HTTP request, including its response body. */
  timeoutMs: number;
}

export interface PayPalAmount {
  /** Integer in the ISO 4217 minor unit of `currency`. */
  amount: number;
  currency: string;
}

/** PayPal rejected the request, and the request moved no money. */
export interface PayPalRefusal {
  status: 'refused';
  /**
   * - `permanent`: the request will never succeed.
   * - `temporary`: the same request may succeed later, so the money is still owed through PayPal.
   * - `already_refunded` (refunds only): the payer got the money back by a chargeback or a refund made
   *   outside Valisa. Crediting the payer would pay twice.
   */
  kind: 'permanent' | 'temporary' | 'already_refunded';
  /** PayPal's error code, such as `INSTRUMENT_DECLINED`. */
  issue: string;
  /** PayPal's own description of `issue`. */
  message: string;
}

export interface OrderRequest extends PayPalAmount {
  /** Valisa's payment id: the order's `custom_id` and idempotency key. */
  paymentId: string;
  description: string;
  /** PayPal appends `token=<order id>` to both URLs. */
  returnUrl: string;
  cancelUrl: string;
}

export interface CreatedOrder {
  status: 'created';
  orderId: string;
  approvalUrl: string;
}

export interface PayPalOrder extends PayPalAmount {
  status: 'awaiting_approval' | 'approved' | 'captured' | 'voided';
  orderId: string;
  paymentId: string | null;
  /** A `captured` order's capture can still be pending or declined. */
  capture: PayPalCapture | null;
  refunds: PayPalRefund[];
}

export interface PayPalCapture extends PayPalAmount {
  /** A capture stays `completed` after a refund or reversal; see `refundState`. */
  status: 'completed' | 'pending' | 'declined';
  refundState: 'none' | 'partial' | 'full';
  captureId: string;
  orderId: string | null;
  paymentId: string | null;
  /** PayPal's fee in minor units of `currency`; null until the capture completes. */
  fee: number | null;
}

export interface RefundRequest extends PayPalAmount {
  captureId: string;
  /** Valisa's id of the refund and its idempotency key: up to 108 letters, digits, `-`, `_` and `.`. */
  requestId: string;
}

export interface PayPalRefund extends PayPalAmount {
  status: 'completed' | 'pending' | 'failed';
  refundId: string;
  captureId: string | null;
  /** `RefundRequest.requestId`. A refund or reversal made outside Valisa has none of Valisa's ids here. */
  requestId: string | null;
}

export interface PayoutRequest extends PayPalAmount {
  /** Valisa's payout id, up to 63 characters: the `sender_batch_id`, which PayPal remembers for 30 days. */
  payoutId: string;
  receiverEmail: string;
}

export interface AcceptedPayout {
  status: 'accepted';
  batchId: string;
}

export interface PayPalPayout {
  /** `failed` and `returned` confirm that the money is in the sender's account. */
  status: 'pending' | 'unclaimed' | 'completed' | 'failed' | 'returned';
  batchId: string;
  payoutId: string | null;
  /** Null while PayPal lists no item for the batch. The sender pays `fee` on top of `amount`. */
  item: (PayPalAmount & { fee: number }) | null;
  /** PayPal's error code, such as `RECEIVER_UNREGISTERED`. */
  issue: string | null;
}

export interface PayPalDispute extends PayPalAmount {
  /** From the operator's side: `lost` means that the payer got `amount` back. */
  status: 'open' | 'won' | 'lost';
  /** True when any decision, even one since overturned, took the money from the operator. */
  hasLostDecision: boolean;
  disputeId: string;
  captureId: string;
  /** PayPal's reason code, such as `UNAUTHORISED`. */
  reason: string;
}

export interface WebhookRequest {
  /** Keyed by lower-case name, as in Node's `IncomingMessage`. */
  headers: Record<string, string | string[] | undefined>;
  rawBody: string;
}

/**
 * Every method rejects with `PayPalUnavailableError` when the outcome is unknown. A getter resolves to
 * null when PayPal has no such resource.
 */
export interface PayPalClient {
  createOrder: (request: OrderRequest) => Promise<CreatedOrder | PayPalRefusal>;
  /** PayPal deletes an order that is not captured within about 3 hours. */
  getOrder: (orderId: string) => Promise<PayPalOrder | null>;
  /** Idempotent: an order that is already captured yields its capture. An unapproved one is a `temporary` refusal. */
  captureOrder: (orderId: string) => Promise<PayPalCapture | PayPalRefusal>;
  getCapture: (captureId: string) => Promise<PayPalCapture | null>;
  /** Idempotent by `requestId` for 45 days. Call `findRefund` before retrying an unknown outcome. */
  refundCapture: (request: RefundRequest) => Promise<PayPalRefund | PayPalRefusal>;
  getRefund: (refundId: string) => Promise<PayPalRefund | null>;
  findRefund: (query: Pick<RefundRequest, 'captureId' | 'requestId'>) => Promise<PayPalRefund | null>;
  /** A repeated `payoutId` yields the first batch for 30 days, and sends the money again after that. */
  createPayout: (request: PayoutRequest) => Promise<AcceptedPayout | PayPalRefusal>;
  getPayout: (batchId: string) => Promise<PayPalPayout | null>;
  getDispute: (disputeId: string) => Promise<PayPalDispute | null>;
  verifyWebhook: (request: WebhookRequest) => Promise<boolean>;
}
