import { getLectureConversationId, getLectureKey } from "@quadmate/common/chats/lectureKey";
import type { Message } from "@quadmate/common/chats/message";
import { MINUTE_MS } from "@quadmate/common/dates/durations";
import type { User } from "@quadmate/common/users/user";
import { conversations } from "../../server/src/chats/chatDocuments";
import { createGroupChat } from "../../server/src/chats/groupChats";
import { openDirectChat } from "../../server/src/chats/openDirectChat";
import { reconcileLectureMemberships } from "../../server/src/chats/reconcileLectureMemberships";
import { writeSyncedRecords } from "../../server/src/records/writeSyncedRecords";
import { buildMessage } from "../fixtures/buildChats";
import { createTestPhoto, writeTestMessages } from "../fixtures/chatFixtures";
import { seedVoiceNote } from "./seedMedia";
import { SEED_COLLEGE, type SeedContext } from "./seedPeople";

type SeedMessage = [ageInMinutes: number, sender: User, content: string | Partial<Message>];

const MINUTES_PER_DAY = 24 * 60;

/** Asha has read all of `entries` except the last `unreadCount`. */
async function seedMessages(
  { now, people }: SeedContext,
  conversationId: string,
  entries: SeedMessage[],
  unreadCount = 0,
): Promise<void> {
  const messages = entries.map(([ageInMinutes, sender, content], index) =>
    buildMessage({
      id: `message-${index}`,
      senderId: sender.id,
      createdAt: now - ageInMinutes * MINUTE_MS,
      ...(typeof content === "string" ? { body: content } : content),
    }),
  );
  await writeTestMessages(conversationId, messages);

  const lastReadAt = messages.at(-1 - unreadCount)?.createdAt ?? 0;
  await writeSyncedRecords(
    people.asha.id,
    "conversationStates",
    [{ id: conversationId, lastReadAt, muted: false }],
    now,
  );
}

/** Creates Asha's DM with `peer`, who has read everything. */
async function seedDirectChat({ now, people }: SeedContext, peer: User): Promise<string> {
  const { conversationId } = await openDirectChat({ userId: peer.id }, { user: people.asha, now });
  await conversations
    .doc(`${conversationId}/readReceipts/${peer.id}`)
    .set({ userId: peer.id, lastReadAt: now });
  return conversationId;
}

async function seedMediaChat(context: SeedContext): Promise<void> {
  const { asha, mira } = context.people;
  const conversationId = await seedDirectChat(context, mira);
  const photo = await createTestPhoto(conversationId, mira.id, "photo", "sunset");
  const viewOncePhoto = await createTestPhoto(conversationId, mira.id, "viewonce", "clockTower");
  const voiceNote = await seedVoiceNote({
    ownerId: mira.id,
    audience: { kind: "conversation", conversationId },
  });

  const entries: SeedMessage[] = [
    [58, asha, "Made it to the roof?"],
    [55, mira, { ...photo, id: "sunset", reactions: [{ userId: asha.id, emoji: "😍" }] }],
    [52, asha, { body: "Wow. Canteen after class?", replyToId: "sunset" }],
    [43, mira, viewOncePhoto],
    [42, mira, { kind: "voice", ...voiceNote }],
  ];
  await seedMessages(context, conversationId, entries, 2);
}

async function seedTextChat(context: SeedContext): Promise<void> {
  const { asha, jon } = context.people;
  await seedMessages(context, await seedDirectChat(context, jon), [
    [MINUTES_PER_DAY + 9, jon, "Do you still have last week’s readings?"],
    [
      MINUTES_PER_DAY + 6,
      asha,
      { body: "Yes, I’ll bring my notebook", reactions: [{ userId: jon.id, emoji: "🙏" }] },
    ],
    [MINUTES_PER_DAY + 5, asha, "See you at the lab"],
  ]);
}

async function seedGroupChat(context: SeedContext): Promise<void> {
  const { asha, mira, jon, sana } = context.people;
  const { conversationId } = await createGroupChat(
    { requestId: "flat", name: "Flat 4B", userIds: [mira.id, jon.id, sana.id] },
    { user: asha, now: context.now },
  );
  await seedMessages(context, conversationId, [
    [MINUTES_PER_DAY, sana, "Wi-Fi bill is in Splits, no rush"],
    [82, jon, "Who finished the milk?"],
    [81, jon, "Asking for my cereal"],
    [
      78,
      mira,
      {
        kind: "gif",
        clipId: "chai",
        w: 480,
        h: 480,
        reactions: [jon, sana].map(({ id }) => ({ userId: id, emoji: "😂" })),
      },
    ],
    [75, asha, "I’ll get milk"],
  ]);
}

function getLectureId(code: string, section: string): string {
  return getLectureConversationId(getLectureKey(SEED_COLLEGE.collegeId, { code, section }) ?? "");
}

async function seedLectureChats(context: SeedContext): Promise<void> {
  const { asha, mira, jon, sana, theo } = context.people;
  for (const { id } of [asha, mira, jon, sana, theo])
    await reconcileLectureMemberships(id, context.now);

  const roomChange: SeedMessage[] = [
    [MINUTES_PER_DAY, jon, "Best intro to eigenvectors I’ve found: ocw.mit.edu/18-06"],
    [MINUTES_PER_DAY - 4, asha, "Lifesaver, thanks"],
    [31, jon, "Why is Hall 1 locked?"],
    [28, theo, { body: "we moved to B-104", reactions: [{ userId: jon.id, emoji: "👍" }] }],
  ];
  await seedMessages(context, getLectureId("MA 106", "A"), roomChange, 2);

  const algorithmsId = getLectureId("CS 201", "B");
  await seedMessages(context, algorithmsId, [
    [101, sana, "Anyone up for doing problem set 4 together?"],
    [96, mira, "Library, second floor. I’ll grab a table"],
    [92, theo, await createTestPhoto(algorithmsId, theo.id, "photo", "library")],
  ]);
  await seedMessages(context, getLectureId("CS 317", "A"), [
    [2 * MINUTES_PER_DAY, sana, "is the quiz open book?"],
  ]);
}

export async function seedChats(context: SeedContext): Promise<void> {
  await seedLectureChats(context);
  await seedMediaChat(context);
  await seedTextChat(context);
  await seedGroupChat(context);
}
