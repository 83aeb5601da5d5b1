import type { ColorName } from "../../theme/theme";

type BalancePosition = "owed" | "owing" | "settled";

export function getBalancePosition(balance: number): BalancePosition {
  if (balance === 0) return "settled";
  return balance > 0 ? "owed" : "owing";
}

export const POSITION_COLORS: Record<BalancePosition, { surface: ColorName; hero: ColorName }> = {
  owed: { surface: "success", hero: "hero-success" },
  owing: { surface: "danger", hero: "hero-danger" },
  settled: { surface: "text-muted", hero: "on-hero" },
};
