import { LOGO_SHAPES } from "@quadmate/common/theme/logoShapes";
import { html } from "./html";

export const LOGO = html`<svg
  xmlns="http://www.w3.org/2000/svg"
  class="logo"
  viewBox="0 0 100 100"
  aria-hidden="true"
>
  ${LOGO_SHAPES.map(({ color, path }) => html`<path fill="${color}" d="${path}" />`)}
</svg>`;

export const WORDMARK = html`<span class="wordmark">${LOGO}Quadmate</span>`;
