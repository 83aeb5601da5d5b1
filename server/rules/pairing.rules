match /users/{userId}/pairedDevices/{deviceId} {
  allow read: if isOwner(userId);
}
