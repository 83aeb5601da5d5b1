/** Markup that is safe to embed. Pass the constructor only text that no user controls. */
export class Html {
  constructor(readonly markup: string) {}
}

/** `null` and `false` render nothing, as in JSX. */
type HtmlValue = Html | string | number | null | false | readonly HtmlValue[];

function escapeText(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function toMarkup(value: HtmlValue): string {
  if (value === null || value === false) return "";
  if (value instanceof Html) return value.markup;
  return typeof value === "object" ? value.map(toMarkup).join("") : escapeText(String(value));
}

/** Escapes every value that is not `Html`, for element content and quoted attributes. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(String.raw({ raw: strings }, ...values.map(toMarkup)));
}
