import tokens from "@quadmate/common/theme/tokens.json";

/** Wraps trusted `bodyHtml`. Styles are inline and nothing is loaded from another host. */
export function renderMailLayout(bodyHtml: string): string {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Quadmate</title>
  </head>
  <body style="margin:0;padding:24px 16px;background:${tokens.light.background};color:${tokens.light.text};font:16px/22px system-ui,Helvetica,Arial,sans-serif">
    <table role="presentation" align="center" cellpadding="0" cellspacing="0" style="width:100%;max-width:440px">
      <tr>
        <td style="padding:20px 24px;border-radius:24px 24px 0 0;background:${tokens.light.hero};color:${tokens.light["on-hero"]};font-size:19px;font-weight:700">Quadmate</td>
      </tr>
      <tr>
        <td style="padding:24px;border-radius:0 0 24px 24px;background:${tokens.light.surface}">${bodyHtml}</td>
      </tr>
    </table>
  </body>
</html>`;
}
