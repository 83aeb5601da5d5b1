import { CODE_LIFETIME_MINUTES } from "@quadmate/common/account/credentials";
import { LECTURE_GRACE_DAYS } from "@quadmate/common/chats/lectureMemberships";
import { EXPORT_LIFETIME_MS } from "@quadmate/common/dataRights/exportJob";
import { VIEW_ONCE_LIFETIME_MS } from "@quadmate/common/media/mediaLimits";
import { PAIRING_LIFETIME_DAYS } from "@quadmate/common/pairing/pairedDevice";
import { SHARE_LIFETIME_DAYS } from "@quadmate/common/sharing/sharedTimetable";
import { BUG_REPORT_RETENTION_MS } from "@quadmate/common/support/bugReport";
import { MAX_CRASH_RECORD_COUNT } from "@quadmate/common/support/crashRecord";
import { EMPTY_CONVERSATION_RETENTION_MS } from "../../chats/purgeEmptyConversations";
import { EVIDENCE_RETENTION_MS } from "../../moderation/resolveReport";
import { html } from "../../pages/html";
import { INVITE_LIFETIME_MS } from "../../splits/manageInvites";
import { formatDays, type Policy } from "./policy";

const STORED_DATA_SECTION = html`<section>
  <h2>What we store</h2>
  <dl>
    <dt>Your account</dt>
    <dd>
      Your e-mail address, a hash of your password if you set one, your date of birth, name and
      college, your course and photo if you add them, when you joined, and any suspension or ban. We
      ask for your date of birth only to check that you are 18. If you aren’t, we delete the sign-up
      and don’t keep the date.
    </dd>
    <dt>Your studies and spending</dt>
    <dd>
      The timetable, attendance, tasks, grades, budgets, expenses and settings you enter. A calendar
      file is read on your phone, and only what you choose to import is saved. We never ask for bank
      or card details.
    </dd>
    <dt>What you share</dt>
    <dd>
      Posts, stories, messages, reactions, photos, GIFs, voice notes, shared timetables, and the
      bills, payments and guest names in your split groups. Also which chats you are in, how far you
      have read, and who you have blocked. Location and other hidden details are removed from photos
      and GIFs before they leave your phone.
    </dd>
    <dt>Reports</dt>
    <dd>
      When you report something: your reason, your note and a copy of the reported item, though
      never of a view-once photo. When you report a bug: your description, your account, the app and
      system version, and a screenshot or crash records only if you add them.
    </dd>
    <dt>Your devices</dt>
    <dd>
      A notification token from Apple or Google, if you allow notifications. For a paired computer:
      its browser and system name, when it was paired and last used, and your phone’s time zone and
      date format. That computer gets one cookie, which keeps it signed in.
    </dd>
    <dt>Protection against abuse</dt>
    <dd>
      Counts of recent requests, such as sign-in attempts. They are filed under a keyed hash of your
      account, e-mail address or IP address, not the address itself.
    </dd>
  </dl>
  <p>
    Quadmate doesn’t ask for your location or contacts. It uses the camera and microphone only while
    you take a photo, scan a code or record a voice note.
  </p>
</section>`;

const AUDIENCE_SECTION = html`<section>
  <h2>Who sees it in the app</h2>
  <dl>
    <dt>Only you</dt>
    <dd>
      Your e-mail address, date of birth, timetable, attendance, tasks, grades, budgets and
      expenses. A computer you pair can show your timetable, attendance and tasks, but not your
      chats or money.
    </dd>
    <dt>Anyone signed in</dt>
    <dd>Your name, photo, college and course, and what you post to the global feed.</dd>
    <dt>People at your college</dt>
    <dd>
      Your campus posts and stories, and they can find you by name. If you turn on “Share when I’m
      free”, they see until when you are free, never your timetable. We don’t check enrolment, so
      anyone can pick your college.
    </dd>
    <dt>People in a chat</dt>
    <dd>
      Who is in it, and its messages and reactions, including those from before they joined. With
      read receipts on, others who have them on can see how far you have read. Opening a view-once
      photo is always shown.
    </dd>
    <dt>People in your lectures</dt>
    <dd>
      Giving a subject a course code adds you to its lecture chat, with everyone at your college who
      entered the same code and section. They can tell that you take it. You leave when you remove
      the code, or ${LECTURE_GRACE_DAYS} days after your term ends.
    </dd>
    <dt>People in a split group</dt>
    <dd>Its members, bills, payments and balances. Anyone with a current invite code can join.</dd>
    <dt>Whoever has your code or link</dt>
    <dd>
      A timetable code shows your term, subjects, class times and rooms to anyone signed in, without
      your name or attendance. A split group’s invite code shows its name and its guests’ names. The
      links of a data download work without signing in, so keep them to yourself.
    </dd>
    <dt>Moderators</dt>
    <dd>
      Reports and who sent them, the reported item but not the chat around it, the reported
      account’s record, and bug reports. The person you report isn’t told who reported them.
    </dd>
  </dl>
  <p>
    Blocking someone hides you from each other in the app and stops direct messages and invitations.
    They aren’t notified, but they may notice. It doesn’t make your posts or group messages secret.
  </p>
</section>`;

const RETENTION_PERIODS: [subject: string, period: string][] = [
  ["Sign-in codes", `${CODE_LIFETIME_MINUTES} minutes`],
  ["Your free status", "When it ends"],
  ["Stories", "24 hours"],
  ["Unfinished sign-ups, unsent uploads and request counts", "Within 24 hours"],
  ["Timetable codes", `${SHARE_LIFETIME_DAYS} days`],
  ["Split group invite codes", formatDays(INVITE_LIFETIME_MS)],
  ["Data downloads", formatDays(EXPORT_LIFETIME_MS)],
  ["View-once photos", `Once all have opened them, or ${formatDays(VIEW_ONCE_LIFETIME_MS)}`],
  ["Paired computers", `Up to ${PAIRING_LIFETIME_DAYS} days`],
  [
    "Chats that everyone has left",
    `${formatDays(EMPTY_CONVERSATION_RETENTION_MS)} after the last message`,
  ],
  ["Split groups", "When the last member with an account leaves"],
  [
    "Copies of reported items, and report notes",
    `${formatDays(EVIDENCE_RETENTION_MS)} after the decision`,
  ],
  ["Bug reports", formatDays(BUG_REPORT_RETENTION_MS)],
];

const RETENTION_SECTION = html`<section>
  <h2>How long we keep it</h2>
  <p>
    Your account, records, posts and messages stay until you delete them. These expire by
    themselves, and an hourly clean-up then deletes them:
  </p>
  <table>
    ${RETENTION_PERIODS.map(
      ([subject, period]) =>
        html`<tr>
          <th scope="row">${subject}</th>
          <td>${period}</td>
        </tr>`,
    )}
  </table>
  <p>
    The record that a report was made, and what moderators decided, is kept with no time limit. The
    copy of a reported item stays even if its author deletes the original.
  </p>
</section>`;

const DELETION_SECTION = html`<section>
  <h2>When you delete your data</h2>
  <p>
    Your sign-in is removed at once, and every phone and paired computer loses access. Your profile,
    records, posts and uploads are normally gone within minutes, and always within 30 days. This
    can’t be undone. A few things stay, with no link to your account:
  </p>
  <ul>
    <li>
      The text of messages you sent, shown as from “Deleted user”, and the names you gave groups.
      Names typed into a message stay too, so delete any you don’t want to leave behind.
    </li>
    <li>Bills and payments in shared groups, so that other people’s balances still add up.</li>
    <li>Reports and moderators’ decisions, without your name, notes or content.</li>
    <li>A college you added to the directory.</li>
  </ul>
  <p>
    If you delete your account while it is suspended, we keep a keyed hash of your e-mail address
    until the suspension ends, and that address can’t sign up until then.
  </p>
</section>`;

const DEVICE_SECTION = html`<section>
  <h2>On your phone</h2>
  <p>
    So that it works offline, the app keeps your records, drafts, unsent items, and recent chats,
    posts, photos and voice notes on your phone. Signing out erases them. So does a ban or deleting
    your account, once that phone next connects.
  </p>
  <p>
    It also keeps a record of the last ${MAX_CRASH_RECORD_COUNT} crashes: the time, the app version,
    the screen’s name, the type of error and where in the code it happened. They contain nothing you
    wrote, leave your phone only if you add them to a bug report, and are erased when you sign out.
  </p>
  <p>
    When you open Settings, the app holds a picture of the tab you were on in case you want it for a
    bug report. Unless you add it, it is never saved or sent.
  </p>
</section>`;

export const privacyPolicy: Policy = {
  title: "Privacy policy",
  tabLabel: "Privacy",
  revisionDate: "9 January 2027",
  summary: [
    "No ads, no analytics and no trackers. We never sell your data.",
    "Other students can’t see your attendance, grades or budget.",
    "Chats are encrypted on their way to us, but not end to end.",
    "You can download or delete your data in Settings.",
  ],
  renderSections: (operator) => html`
    <section>
      <h2>Who is responsible</h2>
      <p>
        ${operator.name} (“we”) runs Quadmate and is responsible for your data. Write to
        ${operator.emailLink} about anything on this page.
      </p>
      <p>
        We use your data to give you the service you signed up for, to keep it safe, and to fix it.
        We don’t use it for advertising or to build a profile of you, and the only e-mails the app
        sends are codes that were asked for.
      </p>
    </section>
    ${STORED_DATA_SECTION} ${AUDIENCE_SECTION}
    <section>
      <h2>Who else handles it</h2>
      <p>
        Quadmate runs on Google’s Firebase, which stores the data for us and logs technical details
        of requests, such as IP addresses. Its servers may be outside your country. Our mail
        provider delivers your codes, and Apple or Google issues your notification token.
      </p>
      <p>
        Data is encrypted between your device and our servers, but not end to end. The people who
        administer Quadmate for ${operator.name} can technically read what is stored, including
        chats. They may do so only to run the service, to answer your request, or where the law
        requires it.
      </p>
    </section>
    ${RETENTION_SECTION} ${DEVICE_SECTION}
    <section>
      <h2>Your choices and rights</h2>
      <p>
        In Settings you can correct your profile, turn free-time sharing and read receipts on or
        off, unpair a computer, and use <strong>Download my data</strong> or
        <strong>Delete my data</strong>. Both work while you are suspended.
      </p>
      <p>
        If you can’t sign in, for example after a ban, or you want to correct something else, object
        to a use of your data or have it restricted, write to ${operator.emailLink}. You can also
        complain to the data protection authority where you live.
      </p>
    </section>
    ${DELETION_SECTION}
  `,
};
