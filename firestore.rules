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
  }
}
