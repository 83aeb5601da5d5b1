match /users/{userId}/courseGrades/{gradeId} {
  function isGradePoint(value) {
    return value in ['pass', 'fail'] || (value is number && value >= 0 && value <= 100);
  }

  function isCourseGrade(data) {
    return hasRecordFields(data,
        ['term', 'termIndex', 'name', 'credits', 'gradePoint', 'replacedGradeId'])
      && isText(data.term, 60)
      && isIntBetween(data.termIndex, 0, 9999)
      && isText(data.name, 120)
      && data.credits is number && data.credits >= 0.5 && data.credits <= 30
      && isGradePoint(data.gradePoint)
      && (data.replacedGradeId == null || isId(data.replacedGradeId));
  }

  allow read: if isOwner(userId);
  allow create, update: if isSyncedWrite(userId)
    && (isTombstone(request.resource.data) || isCourseGrade(request.resource.data));
}
