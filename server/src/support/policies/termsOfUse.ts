import { html } from "../../pages/html";
import type { Policy } from "./policy";

export const termsOfUse: Policy = {
  title: "Terms of use",
  tabLabel: "Terms",
  revisionDate: "8 January 2027",
  summary: [
    "Quadmate is free, and for students aged 18 or over.",
    "What you post stays yours, and you answer for it.",
    "Your college’s records count, not the figures in the app.",
    "You can leave, with your data, whenever you like.",
  ],
  renderSections: (operator) => html`
    <section>
      <h2>This agreement</h2>
      <p>
        ${operator.name} (“we”) provides Quadmate. By creating an account you agree to these terms
        and the <a href="community">community rules</a>. The
        <a href="privacy">privacy policy</a> explains what happens to your data. Quadmate is
        independent of your college, and has no ads or paid features.
      </p>
    </section>
    <section>
      <h2>Your account</h2>
      <ul>
        <li>You must be at least 18 and give your real date of birth.</li>
        <li>Use an e-mail address that you control, and pick the college you attend.</li>
        <li>Keep your password and codes to yourself, and pair only computers you trust.</li>
        <li>Tell us if you think someone else has used your account.</li>
      </ul>
      <p>
        We confirm e-mail addresses, but not names, ages or enrolment. People may not be who they
        say they are.
      </p>
    </section>
    <section>
      <h2>Figures and reminders</h2>
      <p>
        Attendance, the classes you can skip, and grade averages are worked out from what you enter.
        Your college may count differently, so check its records before you skip a class or rely on
        a grade. Check imported timetables and public holidays too.
      </p>
      <p>
        Your phone can delay or silence reminders, and new messages don’t notify you while the app
        is closed. Don’t rely on Quadmate alone for a deadline, or at all in an emergency.
      </p>
    </section>
    <section>
      <h2>Money</h2>
      <p>
        Budgets and split bills are notes. Quadmate doesn’t hold or move money, and recording a
        payment doesn’t make one. What you owe each other is between you and your group.
      </p>
    </section>
    <section>
      <h2>What you share</h2>
      <p>
        You keep the rights to what you post and send, and you must have the right to share it. You
        allow us to store it, show it to the people you chose, and show it to moderators if it is
        reported. That permission ends when you delete it, except for what the privacy policy says
        stays.
      </p>
      <p>
        Anyone who can see something can copy it. That includes stories and view-once photos, which
        a second camera can capture.
      </p>
    </section>
    <section>
      <h2>Fair use</h2>
      <p>
        Don’t break the law or the community rules, try to reach data that isn’t yours, collect
        other people’s details, automate your account or overload the service. We limit how quickly
        you can send and how much you can upload.
      </p>
    </section>
    <section>
      <h2>Ending your account</h2>
      <p>
        You can download your data and delete your account in Settings at any time. Moderators can
        remove content, and suspend or ban an account that breaks these terms. To appeal, write to
        ${operator.emailLink}.
      </p>
    </section>
    <section>
      <h2>What we can’t promise</h2>
      <p>
        We provide Quadmate as it is. It may have faults or be unavailable, and we may change or end
        features. As far as the law allows, we aren’t liable for what other users do, or for losses
        from relying on the app’s figures or reminders. Nothing here limits rights that the law
        where you live gives you, or liability that it doesn’t let us exclude.
      </p>
    </section>
    <section>
      <h2>Changes and licences</h2>
      <p>
        When these terms change, we update this page and its date. If you don’t agree with a change,
        you can delete your account. Quadmate includes software, fonts and data under their own
        licences, listed in Settings under Open-source licences.
      </p>
    </section>
  `,
};
