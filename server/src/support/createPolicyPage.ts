import { policyNameSchema, type PolicyName } from "@quadmate/common/support/policyName";
import { WORDMARK } from "../pages/brand";
import { html } from "../pages/html";
import type { Page } from "../pages/sendPage";
import { communityRules } from "./policies/communityRules";
import type { Policy } from "./policies/policy";
import { privacyPolicy } from "./policies/privacyPolicy";
import { termsOfUse } from "./policies/termsOfUse";

const POLICIES: Record<PolicyName, Policy> = {
  privacy: privacyPolicy,
  terms: termsOfUse,
  community: communityRules,
};

/** The pages are siblings, so a bare name links to one under any path prefix. */
function renderTab(name: PolicyName, isCurrent: boolean) {
  const { tabLabel } = POLICIES[name];
  return html`<a href="${name}" aria-current="${isCurrent ? "page" : "false"}">${tabLabel}</a>`;
}

export function createPolicyPage(
  policyName: PolicyName,
  operator: { name: string; email: string },
): Page {
  const policy = POLICIES[policyName];
  const emailLink = html`<a href="mailto:${operator.email}">${operator.email}</a>`;

  const body = html`<header>
      ${WORDMARK}
      <nav aria-label="Policies">
        ${policyNameSchema.options.map((name) => renderTab(name, name === policyName))}
      </nav>
    </header>
    <main>
      <hgroup>
        <h1>${policy.title}</h1>
        <p class="muted small">Last updated ${policy.revisionDate}</p>
      </hgroup>
      <section class="summary">
        <h2>In short</h2>
        <ul>
          ${policy.summary.map((point) => html`<li>${point}</li>`)}
        </ul>
      </section>
      ${policy.renderSections({ name: operator.name, emailLink })}
    </main>
    <footer class="muted small">${operator.name}<br />${emailLink}</footer>`;

  return { title: policy.title, stylesheets: ["textPage.css"], body };
}
