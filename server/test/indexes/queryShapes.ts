import { COLLECTION_NAMES } from "@quadmate/common/records/syncedCollections";

const OPEN_REPORTS =
  "reports: state ==, targetType ==, targetId ==, conversationId ==, targetUserId ==";
const RECENT_MESSAGES = "**/messages: senderId ==, createdAt >";
const RECENT_POSTS = "posts: authorId ==, createdAt >";
const RECORD_PAGES = COLLECTION_NAMES.map((name) => `${name}: syncedAt asc`);
const CHAT_REFERENCES = [
  "conversations: memberIds array-contains",
  "**/readReceipts: userId ==",
  "**/messages: reactorIds array-contains",
  "**/messages: openedBy array-contains",
];

// Every Firestore query, under each file that contributes a clause to it, written as
// `collection: field operator, field direction`. The prefix `**/` marks a collection group.
export const QUERY_SHAPES_BY_FILE_NAME: Record<string, string[]> = {
  anonymizeChatUser: [
    ...CHAT_REFERENCES,
    "**/messages: senderId ==",
    "conversations: lastMessage.senderId ==",
  ],
  anonymizeModerationRecords: [
    "reports: targetUserId ==",
    "reports: reporterId ==",
    "reports: moderatorId ==",
    "auditLog: targetUserId ==",
    "auditLog: moderatorId ==",
  ],
  approvePairing: ["pairedDevices: expiresAt >", "pairingSessions: deviceId =="],
  blocks: ["users: hiddenUserIds array-contains"],
  bugReports: ["bugReports: createdAt desc", "bugReports: createdAt <=", "bugReports: userId =="],
  campusJobs: ["posts: kind ==, createdAt <=", "freeStatuses: until <="],
  chatQueries: ["conversations: memberIds array-contains, lastActivityAt desc"],
  chatSource: [...CHAT_REFERENCES, "**/messages: senderId ==, createdAt asc"],
  companionTasks: ["tasks: done ==", "tasks: syncedAt desc"],
  createMessageSource: [
    "messages: createdAt <, createdAt desc",
    "messages: updatedAt >=, updatedAt desc",
  ],
  deletionJobs: ["deletionJobs: createdAt <="],
  enforceAction: ["pendingModerationActions: createdAt <="],
  expireLectureMemberships: ["**/lectureMemberships: expiresAt <="],
  exportJobs: ["**/exportJobs: id ==", "**/exportJobs: expiresAt <="],
  exports: ["exportJobs: createdAt desc"],
  exportSplitGroups: ["entries: creatorId =="],
  fetchAddedColleges: [
    "colleges: searchKeys array-contains",
    "colleges: searchKeys array-contains, country ==",
  ],
  fetchRecordPage: RECORD_PAGES,
  freeStatuses: ["freeStatuses: collegeId ==, until >, until desc"],
  listenToRecordPage: RECORD_PAGES,
  listModeratedAccounts: ["auditLog: targetUserId ==, action in"],
  loadTimetable: ["attendanceMarks: subjectId ==", "holidays: date >=, date <"],
  manageInvites: ["splitInvites: inviterId ==", "splitInvites: expiresAt <="],
  mediaFiles: ["media: ownerId =="],
  moderationDocuments: [OPEN_REPORTS],
  moderationQueries: [
    "reports: targetUserId !=, state ==, createdAt asc",
    "reports: targetUserId !=, resolvedAt >, resolvedAt desc",
    "auditLog: targetUserId !=, createdAt desc",
    "auditLog: targetUserId ==, createdAt desc",
  ],
  moderationSource: ["reports: reporterId ==", "auditLog: moderatorId =="],
  pairedDevices: ["pairedDevices: expiresAt desc"],
  pairingCodes: ["pairingCodes: userId =="],
  pendingSignUps: ["pendingSignUps: expiresAt <="],
  postDocuments: ["posts: authorId ==", RECENT_POSTS],
  postQueries: [
    "posts: scope ==, kind ==, createdAt <, createdAt >, createdAt desc",
    "posts: scope ==, collegeId ==, kind ==, createdAt <, createdAt >, createdAt desc",
  ],
  processNewMessage: [RECENT_MESSAGES],
  ProfileBatcher: ["profiles: id in"],
  purgeEmptyConversations: ["conversations: memberIds ==, lastActivityAt <="],
  purgeEmptyGroups: ["splitInvites: groupId ==", "splitGroups: memberIds =="],
  rateLimits: ["rateLimits: expiresAt <="],
  readReceipts: ["readReceipts: userId !=", "readReceipts: lastReadAt >="],
  readSyncedRecords: ["terms: deleted ==", "subjects: deleted ==", "classSlots: deleted =="],
  refreshLastMessage: ["messages: createdAt desc"],
  reinstateUser: ["users: status ==, suspendedUntil <="],
  removeEvidence: ["reports: evidenceExpiresAt <="],
  removeMedia: ["media: ownerId ==", "media: expiresAt <="],
  removePairings: [
    "pairingCodes: userId ==",
    "pairingCodes: expiresAt <=",
    "pairingSessions: userId ==",
    "pairingSessions: userId ==, deviceId ==",
    "pairingSessions: expiresAt <=",
  ],
  runExportJob: ["exportJobs: createdAt <"],
  searchPeople: [
    "conversations: memberIds array-contains, type in, lastActivityAt desc",
    "profiles: searchKeys array-contains, id in",
    "profiles: searchKeys array-contains, collegeId ==",
  ],
  shareExpenses: ["entries: kind =="],
  signInCodes: ["signInCodes: expiresAt <="],
  splitDocuments: [
    "splitGroups: memberIds array-contains",
    "splitGroups: formerMemberIds array-contains",
  ],
  splitLimits: ["splitGroups: memberIds array-contains"],
  splitQueries: [
    "splitGroups: memberIds array-contains, updatedAt desc",
    "entries: date desc, createdAt desc",
  ],
  submitReport: [`${OPEN_REPORTS}, createdAt asc`],
  suspendedAddresses: ["suspendedAddresses: expiresAt <="],
  throttleWrites: [RECENT_MESSAGES, RECENT_POSTS],
  timetableShares: [
    "timetableShares: ownerId ==",
    "timetableShares: ownerId ==, contentHash ==",
    "timetableShares: expiresAt <=",
  ],
  uploadQuotas: ["uploadQuotas: expiresAt <="],
  viewOnceRecipients: [
    "media: recipientIds array-contains",
    "media: recipientIds array-contains, audience.conversationId ==",
    "media: recipientIds array-contains, ownerId ==",
  ],
};
