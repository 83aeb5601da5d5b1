// Colleges that students added. They are searched during sign-up, before a user document exists.
match /colleges/{collegeId} {
  allow get: if request.auth != null;
  allow list: if request.auth != null && request.query.limit <= 30;
}
