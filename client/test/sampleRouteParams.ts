import type { RouteParams } from "../src/routes/routeParams";

const DATE = "2027-02-08";
const SUBJECT = { subjectId: "subject-1" };
const TERM = { termId: "term-1" };
const CONVERSATION = { conversationId: "conversation-1" };
const GROUP = { groupId: "group-1" };
const PERSON = { userId: "user-2" };

/** The type makes a new route an error until it is listed here. Ids are the fixtures' defaults. */
export const SAMPLE_ROUTE_PARAMS: RouteParams = {
  Tabs: undefined,

  SignIn: undefined,
  ResetPassword: { email: "asha@iitb.ac.in" },
  ChangePassword: undefined,
  ChangeCollege: undefined,

  SubjectForm: SUBJECT,
  ClassForm: { slotId: "slot-1", date: DATE, scope: "all" },
  ExtraClass: SUBJECT,
  SubstituteDay: { date: DATE },
  Terms: undefined,
  TermForm: TERM,
  PastTerm: TERM,
  Holidays: undefined,
  HolidayForm: undefined,
  HolidayImport: undefined,
  HolidayArea: { level: "country", parentCode: null },

  SubjectDetail: SUBJECT,
  Simulator: SUBJECT,
  SkipPlanner: { date: DATE },
  CatchUp: undefined,
  TermAttendance: TERM,

  ShareTimetable: undefined,
  ScanTimetable: undefined,
  SharedTimetable: { code: "ABCD2345" },
  CalendarImport: undefined,

  TaskForm: undefined,
  GradeForm: undefined,
  NotificationSettings: undefined,

  ExpenseForm: undefined,
  BudgetLimitForm: { month: "2027-02" },
  SplitGroupForm: undefined,
  JoinSplitGroup: undefined,
  SplitGroup: GROUP,
  SplitBalances: GROUP,
  SplitGroupSettings: GROUP,
  AddSplitPeople: GROUP,
  SplitInvite: GROUP,
  SplitEntry: { ...GROUP, entryId: "bill-1" },
  BillForm: GROUP,
  SettlementForm: { ...GROUP, fromId: "b", toId: "a" },

  Conversation: CONVERSATION,
  ConversationInfo: CONVERSATION,
  AddChatMembers: CONVERSATION,
  NewChat: undefined,
  NewGroupChat: undefined,
  ViewOncePhoto: {
    ...CONVERSATION,
    messageId: "message-1",
    senderId: PERSON.userId,
    mediaUrl: "media/photo",
  },
  PhotoViewer: { mediaUrl: "media/photo", width: 400, height: 300 },

  Profile: PERSON,
  EditProfile: undefined,
  BlockedUsers: undefined,
  Report: { target: { type: "user", ...PERSON }, authorId: PERSON.userId },
  Moderation: undefined,
  ModeratedAccount: PERSON,

  FreeNow: undefined,
  PostComposer: { kind: "vibe" },
  StoryViewer: { authorIds: [PERSON.userId] },

  Settings: undefined,
  Policies: undefined,
  LicenseList: undefined,
  LicenseText: { name: "react" },
  ReportBug: undefined,
  CrashRecords: undefined,
  PairComputer: undefined,
  ExportData: undefined,
  DeleteData: undefined,
};
