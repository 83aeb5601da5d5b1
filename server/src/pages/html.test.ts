import { html } from "./html";

describe("html", () => {
  it("escapes markup in element content", () => {
    expect(html`<p>${"<b>R&D"}</p>`.markup).toBe("<p>&#60;b&#62;R&#38;D</p>");
  });

  it("escapes quotes in attributes", () => {
    expect(html`<p title="${`"'`}"></p>`.markup).toBe('<p title="&#34;&#39;"></p>');
  });

  it("escapes nested templates once", () => {
    expect(html`<p>${html`<b>${"&"}</b>`}</p>`.markup).toBe("<p><b>&#38;</b></p>");
  });

  it("escapes each item of an array", () => {
    expect(html`<p>${["<", html`<b>a</b>`]}</p>`.markup).toBe("<p>&#60;<b>a</b></p>");
  });

  it("omits null and false but keeps zero", () => {
    expect(html`<p>${[null, false, 0]}</p>`.markup).toBe("<p>0</p>");
  });
});
