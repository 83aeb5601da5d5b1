import { randomUUID } from "node:crypto";
import { COMPANION_URL } from "../../dev/fixtures/pairingFixtures";

const USER_AGENT = "Mozilla/5.0 (Windows NT 10.0; rv:140.0) Gecko/20100101 Firefox/140.0";

/** Requests the companion page as a browser does, with its own cookie and client address. */
export class CompanionClient {
  cookie = "";
  csrfToken = "";
  readonly address = randomUUID();

  async requestPage(query = "", options: RequestInit = {}) {
    const response = await fetch(COMPANION_URL + query, {
      ...options,
      redirect: "manual",
      headers: { cookie: this.cookie, "user-agent": USER_AGENT, "x-forwarded-for": this.address },
    });
    const text = await response.text();
    this.cookie = response.headers.get("set-cookie")?.split(";")[0] ?? this.cookie;
    this.csrfToken = /name="csrfToken" value="(\w+)"/.exec(text)?.[1] ?? this.csrfToken;
    return { status: response.status, headers: response.headers, text };
  }

  submitForm(values: Record<string, string>) {
    const body = new URLSearchParams({ csrfToken: this.csrfToken, ...values });
    return this.requestPage("", { method: "POST", body });
  }

  /** Returns the response to the submission, after following its redirect. */
  async enterCode(code: string, otherValues: Record<string, string> = {}) {
    await this.requestPage();
    const response = await this.submitForm({ intent: "pair", code, ...otherValues });
    await this.requestPage();
    return response;
  }

  async getState(): Promise<string> {
    return (await this.requestPage("?view=state")).text;
  }
}
