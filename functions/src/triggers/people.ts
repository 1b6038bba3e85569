import {
  type Change,
  type DocumentSnapshot,
  onDocumentCreated,
  onDocumentWritten,
} from 'firebase-functions/firestore';

import type { FunctionRuntime } from '@/functions/src/backend';
import { type DocumentChange, syncFollowerFeed, syncItemInFeeds } from '@/functions/src/services/people/feed';
import { sendListingAlerts, sendTripAlerts } from '@/functions/src/services/people/routeAlerts';
import type { CollectionName, DocumentOf } from '@/shared/store/collections';
import { decodeSnapshot } from '@/shared/store/decodeSnapshot';

/** The maximum for an event function. A fan-out takes one transaction per page of followers or matches. */
const TIMEOUT_SECONDS = 540;

function decodeChange<Name extends CollectionName>(
  change: Change<DocumentSnapshot> | undefined,
): DocumentChange<DocumentOf<Name>> {
  return {
    before: change?.before.exists ? decodeSnapshot<Name>(change.before) : null,
    after: change?.after.exists ? decodeSnapshot<Name>(change.after) : null,
  };
}

/** Feeds and route alerts run in triggers, so publishing never waits for followers or matches. */
export function createPeopleTriggers({ secrets, getBackend }: FunctionRuntime): Record<string, unknown> {
  const options = { secrets, retry: true, timeoutSeconds: TIMEOUT_SECONDS };
  return {
    followWritten: onDocumentWritten({ ...options, document: 'follows/{id}' }, ({ data }) =>
      syncFollowerFeed(getBackend(), decodeChange<'follows'>(data)),
    ),
    requestCreated: onDocumentCreated({ ...options, document: 'requests/{id}' }, ({ params }) =>
      sendListingAlerts(getBackend(), 'requests', params.id),
    ),
    offerWritten: onDocumentWritten({ ...options, document: 'offers/{id}' }, async ({ data, params }) => {
      const change = decodeChange<'offers'>(data);
      await syncItemInFeeds(getBackend(), 'offers', change);
      if (!change.before) await sendListingAlerts(getBackend(), 'offers', params.id);
    }),
    tripWritten: onDocumentWritten({ ...options, document: 'trips/{id}' }, async ({ data, params }) => {
      const change = decodeChange<'trips'>(data);
      await syncItemInFeeds(getBackend(), 'trips', change);
      if (!change.before) await sendTripAlerts(getBackend(), params.id);
    }),
  };
}
