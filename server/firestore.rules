rules_version = '2';

// A path with no rule is denied. docs/data-and-access.md summarises this file.
service cloud.firestore {
  match /databases/{database}/documents {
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

    function isAmount(value) {
      return isIntBetween(value, 1, 999999999999);
    }

    function isCurrency(value) {
      return value.matches('[A-Z]{3}');
    }

    function isMonth(value) {
      return value.matches('[0-9]{4}-(0[1-9]|1[0-2])');
    }

    match /users/{userId}/budgets/{budgetId} {
      function isBudget(data) {
        return hasRecordFields(data, ['month', 'limit', 'currency'])
          && budgetId == data.month
          && isMonth(data.month)
          && isAmount(data.limit)
          && isCurrency(data.currency);
      }

      allow read: if isOwner(userId);
      allow create, update: if isSyncedWrite(userId)
        && (isTombstone(request.resource.data) || isBudget(request.resource.data));
    }

    match /users/{userId}/expenses/{expenseId} {
      function isExpenseSource(source) {
        return hasExactKeys(source, ['groupId', 'groupName', 'billId'])
          && isId(source.groupId)
          && isText(source.groupName, 60)
          && isId(source.billId);
      }

      function isExpense(data) {
        return hasRecordFields(data, ['month', 'date', 'amount', 'currency', 'category', 'note', 'source'])
          && isMonth(data.month)
          && isDate(data.date)
          && isAmount(data.amount)
          && isCurrency(data.currency)
          && data.category in ['food', 'groceries', 'travel', 'books', 'home', 'fun', 'shopping', 'other']
          && isOptionalText(data.note, 120)
          && (data.source == null || isExpenseSource(data.source));
      }

      allow read: if isOwner(userId);
      allow create, update: if isSyncedWrite(userId)
        && (isTombstone(request.resource.data) || isExpense(request.resource.data));
    }

    match /users/{userId}/pushTokens/{tokenId} {
      function isPushToken(data) {
        return hasExactKeys(data, ['token', 'platform', 'registeredAt'])
          && isText(data.token, 4096)
          && isText(data.platform, 16)
          && isInstant(data.registeredAt);
      }

      allow read: if isOwner(userId);
      allow create, update: if isOwner(userId) && isId(tokenId) && isPushToken(request.resource.data);
      // An account in any status can withdraw its token.
      allow delete: if isCaller(userId);
    }

    match /users/{userId}/pairedDevices/{deviceId} {
      allow read: if isOwner(userId);
    }

    match /users/{userId}/exportJobs/{jobId} {
      allow read: if isOwner(userId);
    }

    // Profiles are read by id only: search goes through the server, which applies blocks.
    match /profiles/{userId} {
      function isVisibleProfile(id) {
        return isMember() && !(id in getCaller().hiddenUserIds);
      }

      allow get: if isVisibleProfile(userId);
      // isId holds only for a query that names each id, with == or in.
      allow list: if isId(resource.data.id) && isVisibleProfile(resource.data.id);
    }

    match /users/{userId}/blocks/{blockedId} {
      allow read: if isOwner(userId);
    }

    // Colleges that students added. They are searched during sign-up, before a user document exists.
    match /colleges/{collegeId} {
      allow get: if request.auth != null;
      allow list: if request.auth != null && request.query.limit <= 30;
    }

    match /users/{userId}/conversationStates/{conversationId} {
      function isConversationState(data) {
        return hasRecordFields(data, ['lastReadAt', 'muted'])
          && isInstant(data.lastReadAt)
          && data.muted is bool;
      }

      allow read: if isOwner(userId);
      allow create, update: if isSyncedWrite(userId)
        && (isTombstone(request.resource.data) || isConversationState(request.resource.data));
    }

    match /conversations/{conversationId} {
      function getConversation() {
        return get(/databases/$(database)/documents/conversations/$(conversationId)).data;
      }

      function isBlockedDirectChat(conversation) {
        return conversation.type == 'dm' && conversation.memberIds.hasAny(getCaller().hiddenUserIds);
      }

      function isParticipant() {
        return request.auth.uid in getConversation().memberIds
          && !isBlockedDirectChat(getConversation());
      }

      // Implies isParticipant and hasRecipient without looking up the conversation: see membershipCache.ts.
      function isCachedParticipant() {
        let chats = getCaller().get('cachedChats', {});
        return conversationId in chats && !(chats[conversationId].peerId in getCaller().hiddenUserIds);
      }

      function isReader() {
        return isMember() && (isCachedParticipant() || isParticipant());
      }

      allow read: if isMember() && request.auth.uid in resource.data.memberIds;

      match /messages/{messageId} {
        function getContentFields() {
          return ['body', 'mediaUrl', 'w', 'h', 'durationMs', 'waveform', 'clipId'];
        }

        // Every content field outside `fields` is null.
        function setsOnly(data, fields) {
          let emptyContent = {
            'body': null, 'mediaUrl': null, 'w': null, 'h': null,
            'durationMs': null, 'waveform': null, 'clipId': null
          };
          return data.diff(emptyContent).changedKeys().hasOnly(fields);
        }

        function hasDimensions(data) {
          return isIntBetween(data.w, 1, 10000) && isIntBetween(data.h, 1, 10000);
        }

        function isTextMessage(data) {
          return data.kind == 'text' && setsOnly(data, ['body']) && isText(data.body, 4000);
        }

        function isImageMessage(data) {
          return data.kind in ['photo', 'viewonce', 'gif']
            && setsOnly(data, ['mediaUrl', 'w', 'h', 'body'])
            && isOwnMediaUrl(data.mediaUrl)
            && hasDimensions(data)
            && (data.body == null || (data.kind == 'photo' && isText(data.body, 4000)));
        }

        function isClipMessage(data) {
          return data.kind == 'gif'
            && setsOnly(data, ['clipId', 'w', 'h'])
            && isId(data.clipId)
            && hasDimensions(data);
        }

        function isVoiceMessage(data) {
          return data.kind == 'voice'
            && setsOnly(data, ['mediaUrl', 'durationMs', 'waveform'])
            && isOwnMediaUrl(data.mediaUrl)
            && isIntBetween(data.durationMs, 0, 300000)
            && data.waveform.matches('[0-9a-f]{40}');
        }

        function hasInitialServerFields(data) {
          return data.reactions == [] && data.reactorIds == [] && data.openedBy == []
            && data.removed == false
            && data.createdAt == request.time && data.updatedAt == request.time;
        }

        function isNewMessage(data) {
          return hasExactKeys(data, getContentFields().concat([
              'kind', 'senderId', 'replyToId', 'reactions', 'reactorIds', 'openedBy', 'removed',
              'createdAt', 'updatedAt'
            ]))
            && isId(messageId)
            && isCaller(data.senderId)
            && (data.replyToId == null || isId(data.replyToId))
            && hasInitialServerFields(data)
            && (isTextMessage(data) || isImageMessage(data) || isClipMessage(data)
              || isVoiceMessage(data));
        }

        // A DM loses a member only when that account is deleted.
        function hasRecipient(conversation) {
          return conversation.type != 'dm' || conversation.memberIds.size() == 2;
        }

        allow read: if isReader();
        // No update: a resend must not undo a reaction, an opening or a removal.
        allow create: if isActive() && !isThrottled()
          && (isCachedParticipant() || (isParticipant() && hasRecipient(getConversation())))
          && isNewMessage(request.resource.data);
      }

      match /readReceipts/{userId} {
        function sharesReceipts() {
          return isReader() && getCaller().readReceipts;
        }

        function isReadReceipt(data) {
          return hasExactKeys(data, ['userId', 'lastReadAt'])
            && data.userId == userId
            && isIntBetween(data.lastReadAt, 0, request.time.toMillis())
            && (resource == null || data.lastReadAt >= resource.data.lastReadAt);
        }

        allow read: if sharesReceipts();
        allow create, update: if isCaller(userId) && sharesReceipts()
          && isReadReceipt(request.resource.data);
      }
    }

    // A listener's time bound is checked again when it reconnects, so it gets a grace period. The app
    // renews its bounds every 5 minutes and filters by the exact time.
    function getGraceTime() {
      return request.time - duration.value(15, 'm');
    }

    match /posts/{postId} {
      function hasPostContent(data) {
        return data.mediaUrl == null
          ? data.text.trim().size() > 0 && data.mediaW == null && data.mediaH == null
          : isOwnMediaUrl(data.mediaUrl)
            && isIntBetween(data.mediaW, 1, 10000)
            && isIntBetween(data.mediaH, 1, 10000);
      }

      function isNewPost(data) {
        return hasExactKeys(data, ['authorId', 'collegeId', 'scope', 'kind', 'text', 'mediaUrl',
            'mediaW', 'mediaH', 'createdAt'])
          && isId(postId)
          && isCaller(data.authorId)
          && data.collegeId == getCaller().collegeId
          && data.scope in ['campus', 'global']
          && data.kind in ['vibe', 'story']
          && data.text is string && data.text.size() <= 280
          && hasPostContent(data)
          && data.createdAt == request.time;
      }

      function isVisiblePost(data) {
        return (data.scope == 'global' || (data.scope == 'campus' && data.collegeId == getCaller().collegeId))
          && (data.kind == 'vibe' || data.createdAt > getGraceTime() - duration.value(24, 'h'));
      }

      allow read: if isMember() && isVisiblePost(resource.data);
      // Lets a resend find the post that it already created.
      allow get: if isMember() && isCaller(resource.data.authorId);
      allow create: if isActive() && !isThrottled() && isNewPost(request.resource.data);
    }

    match /freeStatuses/{userId} {
      function isFreeStatus(data) {
        return hasExactKeys(data, ['collegeId', 'until'])
          && data.collegeId == getCaller().collegeId
          && isIntBetween(data.until, 0, (request.time + duration.value(9, 'h')).toMillis());
      }

      // Opting in and setting the first status are one batch.
      function isSharingAfterWrite() {
        return getAfter(/databases/$(database)/documents/users/$(userId)).data.shareFree;
      }

      allow get: if isOwner(userId);
      allow list: if isMember()
        && resource.data.collegeId == getCaller().collegeId
        && resource.data.until > getGraceTime().toMillis();
      allow create, update: if isCaller(userId) && isActive()
        && isSharingAfterWrite() && isFreeStatus(request.resource.data);
      allow delete: if isOwner(userId);
    }

    // Only the server writes groups and entries, because rules cannot sum shares or balances.
    match /splitGroups/{groupId} {
      function isGroupMember(group) {
        return isMember() && request.auth.uid in group.memberIds;
      }

      allow read: if isGroupMember(resource.data);

      match /entries/{entryId} {
        allow read: if isGroupMember(get(/databases/$(database)/documents/splitGroups/$(groupId)).data);
      }
    }

    // A list query must exclude the caller with a filter on targetUserId.
    function isModeratorOfOtherUser() {
      return isModerator() && resource.data.targetUserId != request.auth.uid;
    }

    match /reports/{reportId} {
      allow read: if isModeratorOfOtherUser();
    }

    match /auditLog/{entryId} {
      allow read: if isModeratorOfOtherUser();
    }

    match /bugReports/{bugReportId} {
      allow read: if isModerator();
    }
  }
}
