match /users/{userId}/exportJobs/{jobId} {
  allow read: if isOwner(userId);
}
