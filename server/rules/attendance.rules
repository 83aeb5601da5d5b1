match /users/{userId}/attendanceMarks/{markId} {
  function isAttendanceMark(data) {
    return hasRecordFields(data, ['seriesId', 'subjectId', 'date', 'value', 'attendanceWeight'])
      && markId == data.seriesId + '_' + data.date
      && isId(data.seriesId)
      && isId(data.subjectId)
      && isDate(data.date)
      && data.value in ['went', 'bunked', 'cancelled']
      && isIntBetween(data.attendanceWeight, 1, 8);
  }

  allow read: if isOwner(userId);
  allow create, update: if isSyncedWrite(userId)
    && (isTombstone(request.resource.data) || isAttendanceMark(request.resource.data));
}
