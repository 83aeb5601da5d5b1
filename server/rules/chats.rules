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
    return isMember()
      && request.auth.uid in getConversation().memberIds
      && !isBlockedDirectChat(getConversation());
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

    allow read: if isParticipant();
    // No update: a resend must not undo a reaction, an opening or a removal.
    allow create: if isActive() && !isThrottled() && isParticipant()
      && hasRecipient(getConversation())
      && isNewMessage(request.resource.data);
  }

  match /readReceipts/{userId} {
    function sharesReceipts() {
      return isParticipant() && getCaller().readReceipts;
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
