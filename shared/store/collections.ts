import type { AccountCollections } from '../account/documents';
import type { ChatCollections } from '../chat/documents';
import type { CommandCollections } from '../commands/documents';
import type { DealCollections } from '../deals/documents';
import type { InboxCollections } from '../inbox/documents';
import type { ListingCollections } from '../listings/documents';
import type { ModerationCollections } from '../moderation/documents';
import type { MoneyCollections } from '../money/documents';
import type { PeopleCollections } from '../people/documents';
import type { PhotoCollections } from '../photos/documents';
import type { TripCollections } from '../trips/documents';

/**
 * Every Firestore collection and the type of its documents.
 * Instants are epoch milliseconds and amounts are minor units. A `deleteAt` field is the collection's TTL.
 */
interface Collections
  extends
    AccountCollections,
    ChatCollections,
    CommandCollections,
    DealCollections,
    InboxCollections,
    ListingCollections,
    ModerationCollections,
    MoneyCollections,
    PeopleCollections,
    PhotoCollections,
    TripCollections {}

export type CollectionName = keyof Collections;
export type DocumentOf<Name extends CollectionName> = Collections[Name];
