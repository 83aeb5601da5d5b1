// Profiles cannot be listed: search goes through the server, which applies blocks.
match /profiles/{userId} {
  allow get: if isMember() && !(userId in getCaller().hiddenUserIds);
}

match /users/{userId}/blocks/{blockedId} {
  allow read: if isOwner(userId);
}
