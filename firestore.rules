rules_version = '2';

// Everything is denied unless a block below allows it. A collection without a block is server-only.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null;
    }

    function isCaller(memberId) {
      return isSignedIn() && request.auth.uid == memberId;
    }

    function includesCaller(memberIds) {
      return isSignedIn() && request.auth.uid in memberIds;
    }

    function getUser(memberId) {
      return get(/databases/$(database)/documents/users/$(memberId)).data;
    }

    // A claim stays in a token for up to an hour after its removal, so the member's document must agree.
    function isModerator() {
      return isSignedIn()
        && request.auth.token.get('moderator', false) == true
        && getUser(request.auth.uid).role == 'moderator'
        && !getUser(request.auth.uid).suspended;
    }

    function hasBoundedLimit() {
      return request.query.limit <= 100;
    }

    match /users/{memberId} {
      allow get: if isSignedIn();
      allow list: if isSignedIn() && hasBoundedLimit();
    }

    // A query for other members' listings must filter on `isHidden` and `state` to satisfy this.
    function isPublishedListing(removedState) {
      return isSignedIn() && resource.data.isHidden == false && resource.data.state != removedState;
    }

    match /requests/{requestId} {
      allow get: if isPublishedListing('deleted') || isCaller(resource.data.buyerId) || isModerator();
      allow list: if hasBoundedLimit() && (isPublishedListing('deleted') || isCaller(resource.data.buyerId));
    }

    match /offers/{offerId} {
      allow get: if isPublishedListing('removed') || isCaller(resource.data.travelerId) || isModerator();
      allow list: if hasBoundedLimit() && (isPublishedListing('removed') || isCaller(resource.data.travelerId));
    }

    match /savedListings/{memberId} {
      // Rules cannot iterate, so the paths are checked as one joined string.
      function isValidSavedListings(data) {
        return data.keys().hasOnly(['id', 'ownerId', 'listingPaths'])
          && data.id == memberId
          && data.ownerId == memberId
          && data.listingPaths is list
          && data.listingPaths.size() <= 200
          && data.listingPaths.join(' ').size() <= 10000
          && data.listingPaths.join(' ').matches('((requests|offers)/[A-Za-z0-9]+ ?)*');
      }

      allow get: if isCaller(memberId);
      allow create, update: if isCaller(memberId) && isValidSavedListings(request.resource.data);
    }

    match /trips/{tripId} {
      allow get: if isSignedIn();
      allow list: if isSignedIn() && hasBoundedLimit();
    }

    match /tripInvitations/{invitationId} {
      allow list: if isCaller(resource.data.ownerId) && hasBoundedLimit();
    }

    // Rules are not filters, so the list rule names each field by which a query can select the caller's deals.
    match /deals/{dealId} {
      allow get: if includesCaller(resource.data.memberIds);
      allow list: if hasBoundedLimit()
        && (includesCaller(resource.data.memberIds)
          || includesCaller(resource.data.turnMemberIds)
          || includesCaller(resource.data.waitingMemberIds)
          || isCaller(resource.data.buyerId)
          || isCaller(resource.data.travelerId));
    }

    match /termProposals/{proposalId} {
      allow get: if includesCaller(resource.data.memberIds);
    }

    match /ratings/{ratingId} {
      allow list: if isSignedIn() && hasBoundedLimit();
    }

    match /operatorSettings/{settingsId} {
      allow get: if isSignedIn();
    }

    match /payments/{paymentId} {
      allow get: if includesCaller(resource.data.memberIds);
      allow list: if hasBoundedLimit() && resource.data.method in ['bank', 'crypto'] && isModerator();
    }

    // The traveler never sees the buyer's transfer details, even as a moderator.
    match /transfers/{paymentId} {
      allow get: if isCaller(resource.data.ownerId) || (!isCaller(resource.data.travelerId) && isModerator());
    }

    match /refunds/{refundId} {
      allow list: if hasBoundedLimit()
        && (isCaller(resource.data.ownerId) || (resource.data.status == 'awaiting_moderator' && isModerator()));
    }

    // A moderator pays out the balance of a suspended member.
    match /wallets/{memberId} {
      allow get: if isCaller(memberId) || (isModerator() && getUser(memberId).suspended);
    }

    match /statementLines/{lineId} {
      allow list: if hasBoundedLimit() && isCaller(resource.data.ownerId);
    }

    match /payoutMethods/{memberId} {
      allow get: if isCaller(memberId);
    }

    match /payouts/{payoutId} {
      allow list: if hasBoundedLimit()
        && (isCaller(resource.data.ownerId) || (resource.data.isManual == true && isModerator()));
    }

    match /books/{currency} {
      allow list: if hasBoundedLimit() && isModerator();
    }

    match /reconciliations/{subjectId} {
      allow list: if hasBoundedLimit() && isModerator();
    }

    match /chargebacks/{disputeId} {
      allow list: if hasBoundedLimit() && isModerator();
    }
  }
}
