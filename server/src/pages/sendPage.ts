import { createHash } from "node:crypto";
import type { Response } from "express";
import { LOGO } from "./brand";
import { Html, html } from "./html";
import { getAssetUrl } from "./pageAssets";
import { THEME_CSS } from "./themeCss";

export interface Page {
  title: string;
  body: Html;
  /** File names of assets. `page.css` is always included. */
  stylesheets?: string[];
  scripts?: string[];
  /** Computed CSS rules, since `style` attributes are blocked. Must contain no user's text. */
  css?: string;
}

const SECURITY_HEADERS = {
  "Cache-Control": "no-store",
  "Cross-Origin-Opener-Policy": "same-origin",
  "Permissions-Policy": "camera=(self), microphone=(), geolocation=()",
  "Referrer-Policy": "no-referrer",
  "Strict-Transport-Security": "max-age=31536000",
  "X-Content-Type-Options": "nosniff",
};

function createContentSecurityPolicy(inlineStyles: string[]): string {
  const styleHashes = inlineStyles.map(
    (css) => `'sha256-${createHash("sha256").update(css).digest("base64")}'`,
  );
  return [
    "default-src 'none'",
    `style-src 'self' ${styleHashes.join(" ")}`,
    "script-src 'self'",
    "font-src 'self'",
    "img-src data:",
    "connect-src 'self'",
    "form-action 'self'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ].join("; ");
}

function renderDocument(
  { title, body, stylesheets = [], scripts = [] }: Page,
  inlineStyles: string[],
) {
  const styleElements = inlineStyles.map((css) => new Html(`<style>${css}</style>`));

  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Quadmate</title>
        <link rel="icon" href="data:image/svg+xml,${encodeURIComponent(LOGO.markup)}" />
        ${styleElements}
        ${["page.css", ...stylesheets].map(
          (fileName) => html`<link rel="stylesheet" href="${getAssetUrl(fileName)}" />`,
        )}
        ${scripts.map(
          (fileName) => html`<script type="module" src="${getAssetUrl(fileName)}"></script>`,
        )}
      </head>
      <body>
        ${body}
      </body>
    </html>`;
}

export function sendPage(response: Response, page: Page): void {
  const inlineStyles = page.css ? [THEME_CSS, page.css] : [THEME_CSS];
  response
    .set({
      ...SECURITY_HEADERS,
      "Content-Security-Policy": createContentSecurityPolicy(inlineStyles),
    })
    .type("html")
    .send(renderDocument(page, inlineStyles).markup);
}
