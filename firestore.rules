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

    // Tells the member's devices to discard their drafts and sign out.
    match /accountDeletions/{memberId} {
      allow get: if isCaller(memberId);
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

      allow list: if hasBoundedLimit() && isCaller(resource.data.ownerId);
      allow create, update: if isCaller(memberId) && hasAccount(memberId) && isValidSavedListings(request.resource.data);
    }

    match /trips/{tripId} {
      // A query for other members' trips must filter on `isHidden` to satisfy this.
      function isVisibleTrip() {
        return isSignedIn() && (resource.data.isHidden == false || isCaller(resource.data.travelerId));
      }

      allow get: if isVisibleTrip();
      allow list: if isVisibleTrip() && hasBoundedLimit();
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
      allow list: if isSignedIn() && hasBoundedLimit() && canReadProfile(resource.data.toId);
    }

    function hasAccount(memberId) {
      return exists(/databases/$(database)/documents/users/$(memberId));
    }

    function canExchangeMessages(memberIds) {
      return hasAccount(memberIds[0])
        && hasAccount(memberIds[1])
        && !exists(/databases/$(database)/documents/blocks/$(memberIds[0] + '_' + memberIds[1]))
        && !exists(/databases/$(database)/documents/blocks/$(memberIds[1] + '_' + memberIds[0]));
    }

    function isOwnTextMessage(data) {
      return data.keys().hasOnly(['kind', 'text', 'senderId', 'createdAt'])
        && data.kind == 'text'
        && data.text is string
        && data.text.trim().size() > 0
        && data.text.size() <= 4000
        && isCaller(data.senderId)
        && data.createdAt == request.time;
    }

    // True when the owner changes only `fields` and stamps `changedAt` with the server's time.
    function isOwnReadMark(fields) {
      return isCaller(resource.data.ownerId)
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields.concat(['changedAt']))
        && request.resource.data.changedAt == request.time;
    }

    match /deals/{dealId}/messages/{messageId} {
      function getParentDeal() {
        return get(/databases/$(database)/documents/deals/$(dealId)).data;
      }

      // A block does not close the chat of an active deal.
      function canWriteInDeal(deal) {
        return includesCaller(deal.memberIds)
          && (deal.isActive ? hasAccount(request.auth.uid) : canExchangeMessages(deal.memberIds));
      }

      allow list: if hasBoundedLimit() && includesCaller(getParentDeal().memberIds);
      allow create: if isOwnTextMessage(request.resource.data) && canWriteInDeal(getParentDeal());
    }

    // The id names the two members, so they can listen before the thread exists.
    match /threads/{threadId} {
      allow get: if includesCaller(threadId.split('_'));

      match /messages/{messageId} {
        allow list: if hasBoundedLimit() && includesCaller(threadId.split('_'));
        allow create: if isOwnTextMessage(request.resource.data)
          && includesCaller(threadId.split('_'))
          && exists(/databases/$(database)/documents/threads/$(threadId))
          && canExchangeMessages(threadId.split('_'));
      }
    }

    match /chatSummaries/{summaryId} {
      // A mark older than the latest message would clear messages that the owner has not seen.
      function isFullyRead(data) {
        return data.readAt is number
          && data.readAt >= data.lastMessageAt
          && data.unreadMessageIds == []
          && data.hasUnread == false;
      }

      allow get: if isCaller(summaryId.split('_')[0]);
      allow list: if hasBoundedLimit() && isCaller(resource.data.ownerId);
      allow update: if isOwnReadMark(['readAt', 'unreadMessageIds', 'hasUnread'])
        && isFullyRead(request.resource.data);
    }

    match /inboxItems/{itemId} {
      allow list: if hasBoundedLimit() && isCaller(resource.data.ownerId);
      allow update: if isOwnReadMark(['isRead']) && request.resource.data.isRead == true;
    }

    match /settings/{memberId} {
      function isValidSettings(data) {
        return data.keys().hasOnly(['id', 'ownerId', 'mutedTopics'])
          && data.id == memberId
          && data.ownerId == memberId
          && data.mutedTopics is list
          && data.mutedTopics.size() <= 5
          && data.mutedTopics.hasOnly(['deals', 'messages', 'money', 'people', 'routeAlerts']);
      }

      allow get: if isCaller(memberId);
      allow create, update: if isCaller(memberId)
        && hasAccount(memberId)
        && isValidSettings(request.resource.data);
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
        && (isCaller(resource.data.ownerId) || (resource.data.needsModerator == true && isModerator()));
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
      allow list: if hasBoundedLimit() && isCaller(resource.data.ownerId);
      allow list: if hasBoundedLimit()
        && (resource.data.needsModerator == true || resource.data.isManual == true)
        && isModerator();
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

    function canReadProfile(memberId) {
      let followPath = /databases/$(database)/documents/follows/$(request.auth.uid + '_' + memberId);
      return isCaller(memberId)
        || (!getUser(memberId).suspended
          && (getUser(memberId).visibility == 'public' || get(followPath).data.status == 'approved'));
    }

    match /profiles/{memberId} {
      allow get: if isSignedIn() && canReadProfile(memberId);
    }

    match /followCounts/{memberId} {
      allow get: if isSignedIn() && canReadProfile(memberId);
    }

    // `get` is decided by the id, so that a screen can listen before the document exists.
    match /follows/{followId} {
      allow get: if includesCaller(followId.split('_'));
      allow list: if hasBoundedLimit() && (isCaller(resource.data.followerId) || isCaller(resource.data.followeeId));
    }

    match /blockLists/{memberId} {
      allow get: if isCaller(memberId);
    }

    match /feedEntries/{entryId} {
      allow list: if isCaller(resource.data.ownerId) && hasBoundedLimit();
    }

    match /savedSearches/{searchId} {
      function isNullOrString(value, maxSize) {
        return value == null || (value is string && value.size() <= maxSize);
      }

      function isNullOrAmount(value) {
        return value == null || (value is int && value >= 0);
      }

      function isValidPriceRange(price) {
        return price.keys().hasOnly(['currency', 'min', 'max'])
          && price.currency.matches('[A-Z]{3}')
          && isNullOrAmount(price.min)
          && isNullOrAmount(price.max);
      }

      function isValidFilters(filters) {
        return filters.keys().hasOnly(['kind', 'category', 'originCountry', 'destCountry', 'price'])
          && filters.kind in [null, 'request', 'offer']
          && isNullOrString(filters.category, 30)
          && isNullOrString(filters.originCountry, 2)
          && isNullOrString(filters.destCountry, 2)
          && (filters.price == null || isValidPriceRange(filters.price));
      }

      // The id ends in an index from 0 to 19, which limits a member to 20 searches.
      function isValidSavedSearch(data) {
        return data.keys().hasOnly(['id', 'ownerId', 'query', 'filters', 'matchKeys', 'createdAt'])
          && data.id == searchId
          && searchId.matches(data.ownerId + '_1?[0-9]')
          && data.query is string
          && data.query.size() <= 200
          && isValidFilters(data.filters)
          && data.matchKeys is list
          && data.matchKeys.size() <= 2
          && data.matchKeys.join('').size() <= 120
          && data.createdAt is int;
      }

      allow list: if isCaller(resource.data.ownerId) && hasBoundedLimit();
      allow create: if isCaller(request.resource.data.ownerId)
        && hasAccount(request.auth.uid)
        && isValidSavedSearch(request.resource.data);
      allow delete: if isCaller(searchId.split('_')[0]);
    }

    match /disputes/{disputeId} {
      allow get: if includesCaller(resource.data.memberIds) || isModerator();
      allow list: if hasBoundedLimit() && isModerator();
    }

    match /disputeStatements/{statementId} {
      function getDispute() {
        return get(/databases/$(database)/documents/disputes/$(resource.data.disputeId)).data;
      }

      allow list: if hasBoundedLimit() && (includesCaller(getDispute().memberIds) || isModerator());
    }

    // The target of a report never learns who made it, even as a moderator.
    function canReviewReportCase(reportCase) {
      return isModerator() && !includesCaller(reportCase.memberIds);
    }

    match /reports/{reportId} {
      function getReportCase() {
        return get(/databases/$(database)/documents/reportCases/$(resource.data.caseId)).data;
      }

      allow get: if isCaller(resource.data.reporterId);
      allow list: if hasBoundedLimit()
        && (isCaller(resource.data.reporterId) || canReviewReportCase(getReportCase()));
    }

    match /reportCases/{caseId} {
      allow get: if canReviewReportCase(resource.data);
    }

    match /reportQueue/{caseId} {
      allow list: if hasBoundedLimit() && isModerator();
    }

    match /suspensions/{memberId} {
      allow get: if isCaller(memberId);
      allow list: if hasBoundedLimit() && isModerator();
    }

    match /auditEntries/{entryId} {
      allow list: if hasBoundedLimit() && isModerator();
    }
  }
}
