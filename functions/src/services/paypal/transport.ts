import * as z from 'zod';

import { PayPalUnavailableError } from '@/functions/src/services/paypal/errors';
import {
  parseJson,
  parseRefusal,
  parseSuccess,
  type ApiResponse,
} from '@/functions/src/services/paypal/responses';
import type { PayPalSettings } from '@/functions/src/services/paypal/types';

/** Authenticated HTTP access to PayPal's REST API. */
export interface Transport {
  /** Resolves to null when PayPal has no resource `id` under `collectionPath`. */
  getResource: <Value>(collectionPath: string, id: string, schema: z.ZodType<Value>) => Promise<Value | null>;
  postJson: (path: string, json: string, requestId?: string) => Promise<ApiResponse>;
}

interface ApiRequest {
  method: 'GET' | 'POST';
  path: string;
  headers?: Record<string, string>;
  body?: string;
}

const TOKEN_RENEWAL_MARGIN_MS = 60_000;

const tokenSchema = z.object({ access_token: z.string(), expires_in: z.number() });

async function sendRequest(settings: PayPalSettings, { path, ...init }: ApiRequest): Promise<ApiResponse> {
  const endpoint = `${init.method} ${path}`;
  try {
    const response = await fetch(settings.baseUrl + path, {
      ...init,
      redirect: 'error',
      signal: AbortSignal.timeout(settings.timeoutMs),
    });
    return { endpoint, status: response.status, body: parseJson(await response.text()) };
  } catch (cause) {
    throw new PayPalUnavailableError(`${endpoint} got no complete response`, { cause });
  }
}

export function createTransport(settings: PayPalSettings): Transport {
  let cachedToken: { value: string; renewAt: number } | null = null;
  let pendingToken: Promise<string> | null = null;

  async function requestToken(): Promise<string> {
    const credentials = Buffer.from(`${settings.clientId}:${settings.clientSecret}`).toString('base64');
    const response = await sendRequest(settings, {
      method: 'POST',
      path: '/v1/oauth2/token',
      headers: { Authorization: `Basic ${credentials}`, 'Content-Type': 'application/x-www-form-urlencoded' },
      body: 'grant_type=client_credentials',
    });
    const token = parseSuccess(response, tokenSchema);
    const renewAt = Date.now() + token.expires_in * 1000 - TOKEN_RENEWAL_MARGIN_MS;
    cachedToken = { value: token.access_token, renewAt };
    return token.access_token;
  }

  /** Concurrent callers share one token request. */
  async function getToken(): Promise<string> {
    if (cachedToken && Date.now() < cachedToken.renewAt) return cachedToken.value;
    pendingToken ??= requestToken().finally(() => {
      pendingToken = null;
    });
    return pendingToken;
  }

  function sendWithToken(request: ApiRequest, token: string): Promise<ApiResponse> {
    const headers = { ...request.headers, Authorization: `Bearer ${token}` };
    return sendRequest(settings, { ...request, headers });
  }

  async function sendAuthenticated(request: ApiRequest): Promise<ApiResponse> {
    const token = await getToken();
    const response = await sendWithToken(request, token);
    if (response.status !== 401) return response;
    // A concurrent call may already have replaced the rejected token.
    if (cachedToken?.value === token) cachedToken = null;
    return sendWithToken(request, await getToken());
  }

  return {
    async getResource(collectionPath, id, schema) {
      const path = `${collectionPath}/${encodeURIComponent(id)}`;
      const response = await sendAuthenticated({ method: 'GET', path });
      return response.status === 404 && parseRefusal(response) ? null : parseSuccess(response, schema);
    },
    postJson(path, json, requestId) {
      const headers = {
        'Content-Type': 'application/json',
        Prefer: 'return=representation',
        ...(requestId !== undefined && { 'PayPal-Request-Id': requestId }),
      };
      return sendAuthenticated({ method: 'POST', path, headers, body: json });
    },
  };
}
