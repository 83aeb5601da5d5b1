match /users/{userId}/tasks/{taskId} {
  function isTask(data) {
    return hasRecordFields(data, ['subjectId', 'title', 'type', 'dueAt', 'remindAt', 'done'])
      && (data.subjectId == null || isId(data.subjectId))
      && isText(data.title, 120)
      && data.type in ['assignment', 'exam']
      && isInstant(data.dueAt)
      && (data.remindAt == null || isInstant(data.remindAt))
      && data.done is bool;
  }

  allow read: if isOwner(userId);
  allow create, update: if isSyncedWrite(userId)
    && (isTombstone(request.resource.data) || isTask(request.resource.data));
}
