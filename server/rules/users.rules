match /users/{userId} {
  function getEditableFields(user) {
    return isActiveUser(user)
      ? ['displayName', 'photoUrl', 'course', 'shareFree', 'readReceipts']
      : ['shareFree', 'readReceipts'];
  }

  function isUserEdit(before, after) {
    return before.status in ['active', 'suspended']
      && after.diff(before).affectedKeys().hasOnly(getEditableFields(before))
      && isText(after.displayName, 40) && after.displayName.matches('(?s).*[^\\s\\p{Z}\\p{C}].*')
      && (after.photoUrl in [null, before.photoUrl] || isOwnMediaUrl(after.photoUrl))
      && (after.course == null
        || (isText(after.course, 80) && after.course.matches('(?s).*[^\\s\\p{Z}\\p{C}].*')))
      && after.shareFree is bool
      && after.readReceipts is bool;
  }

  // A banned user can still read this document, which is how an open app learns of the ban.
  allow get: if isCaller(userId);
  allow update: if isCaller(userId) && isUserEdit(resource.data, request.resource.data);
}

match /users/{userId}/settings/{settingId} {
  function isSetting(data) {
    return hasRecordFields(data, ['value'])
      && (data.value == null || data.value is bool || data.value is number
        || (data.value is string && data.value.size() <= 200));
  }

  allow read: if isOwner(userId);
  allow create, update: if isSyncedWrite(userId)
    && (isTombstone(request.resource.data) || isSetting(request.resource.data));
}
