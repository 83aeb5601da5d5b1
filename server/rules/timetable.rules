match /users/{userId}/terms/{termId} {
  function isTerm(data) {
    return hasRecordFields(data, ['name', 'startDate', 'endDate', 'archived'])
      && isText(data.name, 60)
      && isDate(data.startDate)
      && isDate(data.endDate)
      && data.archived is bool;
  }

  allow read: if isOwner(userId);
  allow create, update: if isSyncedWrite(userId)
    && (isTombstone(request.resource.data) || isTerm(request.resource.data));
}

match /users/{userId}/subjects/{subjectId} {
  function isSubject(data) {
    return hasRecordFields(data, ['termId', 'name', 'code', 'section', 'targetPct', 'colorIndex',
        'iconName', 'initialAttendedCount', 'initialSkippedCount'])
      && isId(data.termId)
      && isText(data.name, 120)
      && isOptionalText(data.code, 24)
      && isOptionalText(data.section, 16)
      && isIntBetween(data.targetPct, 1, 100)
      && isIntBetween(data.colorIndex, 0, 7)
      && isText(data.iconName, 40)
      && isIntBetween(data.initialAttendedCount, 0, 999)
      && isIntBetween(data.initialSkippedCount, 0, 999);
  }

  allow read: if isOwner(userId);
  allow create, update: if isSyncedWrite(userId)
    && (isTombstone(request.resource.data) || isSubject(request.resource.data));
}

match /users/{userId}/classSlots/{slotId} {
  // Rules cannot iterate, so the elements are validated as one joined string.
  function isDateList(value, maxSize) {
    return value is list
      && value.size() <= maxSize
      && (value.size() == 0 || (value.join(',') + ',').matches('([0-9]{4}-[0-9]{2}-[0-9]{2},)+'));
  }

  function isClassSlot(data) {
    return hasRecordFields(data, ['seriesId', 'subjectId', 'weekday', 'start', 'end', 'room',
        'termStart', 'termEnd', 'intervalWeeks', 'excludedDates', 'attendanceWeight'])
      && isId(data.seriesId)
      && isId(data.subjectId)
      && isIntBetween(data.weekday, 0, 6)
      && isTime(data.start)
      && isTime(data.end)
      && isOptionalText(data.room, 120)
      && isDate(data.termStart)
      && isDate(data.termEnd)
      && isIntBetween(data.intervalWeeks, 1, 4)
      && isDateList(data.excludedDates, 200)
      && isIntBetween(data.attendanceWeight, 1, 8);
  }

  allow read: if isOwner(userId);
  allow create, update: if isSyncedWrite(userId)
    && (isTombstone(request.resource.data) || isClassSlot(request.resource.data));
}

match /users/{userId}/holidays/{holidayId} {
  function isHoliday(data) {
    return hasRecordFields(data, ['date', 'name'])
      && holidayId == data.date
      && isDate(data.date)
      && isText(data.name, 120);
  }

  allow read: if isOwner(userId);
  allow create, update: if isSyncedWrite(userId)
    && (isTombstone(request.resource.data) || isHoliday(request.resource.data));
}
