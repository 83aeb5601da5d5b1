// A list query must exclude the caller with a filter on targetUserId.
function isModeratorOfOtherUser() {
  return isModerator() && resource.data.targetUserId != request.auth.uid;
}

match /reports/{reportId} {
  allow read: if isModeratorOfOtherUser();
}

match /auditLog/{entryId} {
  allow read: if isModeratorOfOtherUser();
}
