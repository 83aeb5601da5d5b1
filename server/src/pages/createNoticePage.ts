import { WORDMARK } from "./brand";
import { html } from "./html";
import type { Page } from "./sendPage";

export function createNoticePage(title: string, message: string): Page {
  const body = html`<header>${WORDMARK}</header>
    <main>
      <section class="summary">
        <h1>${title}</h1>
        <p>${message}</p>
      </section>
    </main>`;
  return { title, body, stylesheets: ["textPage.css"] };
}
