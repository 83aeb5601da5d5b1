import { tokenize } from "linkifyjs";

interface TextPart {
  text: string;
  /** Null for plain text. */
  url: string | null;
}

const OPENABLE_URL_PATTERN = /^(https?:\/\/|mailto:)/i;

/** Only web and e-mail addresses become links: another scheme could start an action in any app. */
export function splitLinks(text: string): TextPart[] {
  return tokenize(text).map((token) => {
    const url = token.toHref("https");
    return {
      text: token.toString(),
      url: token.isLink && OPENABLE_URL_PATTERN.test(url) ? url : null,
    };
  });
}
