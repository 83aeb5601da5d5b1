/** Makes an SPDX expression read as text: "MIT AND OFL-1.1" becomes "MIT and OFL-1.1". */
export function formatLicense(expression: string): string {
  return expression.replace(/ (AND|OR) /g, (operator) => operator.toLowerCase());
}
