/** Joins the present `details` into one line: "9:00 · Hall 2". */
export function joinDetails(...details: (string | null | undefined | false)[]): string {
  return details.filter(Boolean).join(" · ");
}
