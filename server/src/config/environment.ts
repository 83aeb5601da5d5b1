export const SECRET_NAMES = ["HASH_KEY", "SMTP_URL"] as const;

type VariableName =
  (typeof SECRET_NAMES)[number] | "MAIL_FROM" | "OPERATOR_NAME" | "OPERATOR_EMAIL";

export function getEnvironmentVariable(name: VariableName): string {
  const value: unknown = process.env[name];
  if (typeof value !== "string" || value === "")
    throw new Error(`environment variable ${name} is not set; see server/.env.example`);
  return value;
}
