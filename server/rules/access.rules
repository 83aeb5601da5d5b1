// Status and role come from the user document, not the token, so that a ban applies at once.
function getCaller() {
  return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
}

function isCaller(userId) {
  return request.auth != null && request.auth.uid == userId;
}

// An active or suspended user.
function isMember() {
  return request.auth != null && getCaller().status in ['active', 'suspended'];
}

function isActiveUser(user) {
  return user.status == 'active'
    || (user.status == 'suspended' && user.suspendedUntil <= request.time.toMillis());
}

function isActive() {
  return request.auth != null && isActiveUser(getCaller());
}

function isModerator() {
  return isActive() && getCaller().role == 'moderator';
}

function isThrottled() {
  return getCaller().throttledUntil > request.time.toMillis();
}

function hasExactKeys(data, keys) {
  return data.keys().toSet() == keys.toSet();
}

function isText(value, maxLength) {
  return value is string && value.size() > 0 && value.size() <= maxLength;
}

function isOptionalText(value, maxLength) {
  return value == null || isText(value, maxLength);
}

function isIntBetween(value, min, max) {
  return value is int && value >= min && value <= max;
}

function isInstant(value) {
  return isIntBetween(value, 0, 9007199254740991);
}

function isId(value) {
  return value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,127}');
}

function isDate(value) {
  return value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
}

function isTime(value) {
  return value.matches('([01][0-9]|2[0-3]):[0-5][0-9]');
}

// Media URLs are relative, so that no document can point a phone at another host. The file must be
// the caller's, so that nobody can repost another user's view-once or profile photo by its URL.
function isOwnMediaUrl(value) {
  return value.matches('media/[A-Za-z0-9][A-Za-z0-9_-]{0,127}')
    && isCaller(get(/databases/$(database)/documents/media/$(value.split('/')[1])).data.ownerId);
}

// The owner of a synced record, who keeps access while suspended.
function isOwner(userId) {
  return isCaller(userId) && isMember();
}

function isSyncedWrite(userId) {
  let data = request.resource.data;
  return isOwner(userId)
    && isInstant(data.updatedAt)
    && data.syncedAt == request.time
    && (resource == null || data.updatedAt >= resource.data.updatedAt);
}

function isTombstone(data) {
  return data.deleted == true && hasExactKeys(data, ['updatedAt', 'syncedAt', 'deleted']);
}

function hasRecordFields(data, fields) {
  return data.deleted == false
    && hasExactKeys(data, fields.concat(['updatedAt', 'syncedAt', 'deleted']));
}
