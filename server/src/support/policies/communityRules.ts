import { MAX_SUSPENSION_DAYS } from "@quadmate/common/moderation/decision";
import { html } from "../../pages/html";
import type { Policy } from "./policy";

export const communityRules: Policy = {
  title: "Community rules",
  tabLabel: "Community",
  revisionDate: "9 January 2027",
  summary: [
    "Treat people as if you’ll sit next to them tomorrow.",
    "No harassment, sexual content, spam or cheating.",
    "Report what breaks the rules. They won’t be told it was you.",
  ],
  renderSections: (operator) => html`
    <section>
      <h2>The rules</h2>
      <p>They apply everywhere: profiles, posts, stories, chats and split groups.</p>
      <dl>
        <dt>No harassment or hate</dt>
        <dd>
          Don’t bully, threaten or keep contacting someone who has asked you to stop. Don’t attack
          students or staff for their race, caste, religion, nationality, gender, sexuality or
          disability.
        </dd>
        <dt>No nudity or sexual content</dt>
        <dd>
          That includes view-once photos. Never share or threaten to share intimate images of
          anyone. Anything sexual involving a minor means a ban.
        </dd>
        <dt>No spam or scams</dt>
        <dd>
          No advertising, chain messages, flooding or misleading links. Never ask for someone’s
          password or sign-in code.
        </dd>
        <dt>No cheating</dt>
        <dd>
          Study together and share your own notes. Don’t trade exam answers, leaked papers or work
          for someone else to hand in.
        </dd>
        <dt>Be yourself, and respect privacy</dt>
        <dd>
          Don’t pose as someone else or as your college. Don’t share another person’s contact
          details, whereabouts, photos or private messages without their consent.
        </dd>
        <dt>Nothing dangerous or illegal</dt>
        <dd>
          Don’t promote violence or self-harm, sell drugs or weapons, or post work that you have no
          right to share.
        </dd>
      </dl>
    </section>
    <section>
      <h2>If something is wrong</h2>
      <p>
        Open the menu on a post or profile, or press and hold a message, and choose
        <strong>Report</strong>. A moderator sees that item and your note, not the rest of the chat.
        They can’t see a view-once photo, so describe it in your note.
      </p>
      <p>
        <strong>Block</strong> someone to hide you from each other at once. You can undo it in
        Settings.
      </p>
      <p>
        Moderators aren’t an emergency service. If someone is in danger, call your local emergency
        number or campus security.
      </p>
    </section>
    <section>
      <h2>What moderators can do</h2>
      <p>
        A person decides every report, and every decision is logged. Moderators can’t see or decide
        reports about themselves.
      </p>
      <dl>
        <dt>Remove content</dt>
        <dd>
          The post or message is deleted. A reported profile loses its name, photo and course.
        </dd>
        <dt>Suspend for up to ${MAX_SUSPENSION_DAYS} days</dt>
        <dd>
          You see why and until when. You can still read, block, report, and keep your timetable,
          attendance, tasks, grades and budget. You can’t post, message, react, upload, change your
          profile or college, show as free, share your timetable, or add groups and bills.
        </dd>
        <dt>Ban</dt>
        <dd>
          For serious or repeated breaches. You are signed out and can’t sign in again, and your
          posts and stories are hidden. Don’t create another account to get around a suspension or
          ban.
        </dd>
      </dl>
    </section>
    <section>
      <h2>Appeals</h2>
      <p>
        If you think a decision was wrong, write to ${operator.emailLink} from your account’s e-mail
        address. ${operator.name} can have an account reinstated, but removed content can’t be
        restored.
      </p>
    </section>
  `,
};
