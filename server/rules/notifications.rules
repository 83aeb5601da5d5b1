match /users/{userId}/pushTokens/{tokenId} {
  function isPushToken(data) {
    return hasExactKeys(data, ['token', 'platform', 'registeredAt'])
      && isText(data.token, 4096)
      && isText(data.platform, 16)
      && isInstant(data.registeredAt);
  }

  allow read: if isOwner(userId);
  allow create, update: if isOwner(userId) && isId(tokenId) && isPushToken(request.resource.data);
  // An account in any status can withdraw its token.
  allow delete: if isCaller(userId);
}
