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
