// A listener's time bound is checked again when it reconnects, so it gets a grace period. The app
// renews its bounds every 5 minutes and filters by the exact time.
function getGraceTime() {
  return request.time - duration.value(15, 'm');
}

match /posts/{postId} {
  function hasPostContent(data) {
    return data.mediaUrl == null
      ? data.text.trim().size() > 0 && data.mediaW == null && data.mediaH == null
      : isOwnMediaUrl(data.mediaUrl)
        && isIntBetween(data.mediaW, 1, 10000)
        && isIntBetween(data.mediaH, 1, 10000);
  }

  function isNewPost(data) {
    return hasExactKeys(data, ['authorId', 'collegeId', 'scope', 'kind', 'text', 'mediaUrl',
        'mediaW', 'mediaH', 'createdAt'])
      && isCaller(data.authorId)
      && data.collegeId == getCaller().collegeId
      && data.scope in ['campus', 'global']
      && data.kind in ['vibe', 'story']
      && data.text is string && data.text.size() <= 280
      && hasPostContent(data)
      && data.createdAt == request.time;
  }

  function isVisiblePost(data) {
    return (data.scope == 'global' || data.collegeId == getCaller().collegeId)
      && (data.kind == 'vibe' || data.createdAt > getGraceTime() - duration.value(24, 'h'));
  }

  allow read: if isMember() && isVisiblePost(resource.data);
  // Lets a resend find the post that it already created.
  allow get: if isMember() && isCaller(resource.data.authorId);
  allow create: if isActive() && !isThrottled() && isNewPost(request.resource.data);
}

match /freeStatuses/{userId} {
  function isFreeStatus(data) {
    return hasExactKeys(data, ['collegeId', 'until'])
      && data.collegeId == getCaller().collegeId
      && isIntBetween(data.until, 0, (request.time + duration.value(9, 'h')).toMillis());
  }

  // Opting in and setting the first status are one batch.
  function isSharingAfterWrite() {
    return getAfter(/databases/$(database)/documents/users/$(userId)).data.shareFree;
  }

  allow get: if isOwner(userId);
  allow list: if isMember()
    && resource.data.collegeId == getCaller().collegeId
    && resource.data.until > getGraceTime().toMillis();
  allow create, update: if isCaller(userId) && isActive()
    && isSharingAfterWrite() && isFreeStatus(request.resource.data);
  allow delete: if isOwner(userId);
}
