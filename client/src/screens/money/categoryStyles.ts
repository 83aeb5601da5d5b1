import type { Category } from "@quadmate/common/budget/categories";
import type { IconName } from "../../components/icons/Icon";

export const CATEGORY_STYLES: Record<Category, { icon: IconName; colorIndex: number }> = {
  food: { icon: "silverware-fork-knife", colorIndex: 2 },
  groceries: { icon: "cart-outline", colorIndex: 6 },
  travel: { icon: "bus", colorIndex: 1 },
  books: { icon: "book-open-variant", colorIndex: 3 },
  home: { icon: "home-outline", colorIndex: 0 },
  fun: { icon: "ticket-outline", colorIndex: 4 },
  shopping: { icon: "shopping-outline", colorIndex: 5 },
  other: { icon: "receipt-text-outline", colorIndex: 7 },
};
