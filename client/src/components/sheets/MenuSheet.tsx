import type { PropsWithChildren } from "react";
import type { IconName } from "../icons/Icon";
import { ListCard } from "../lists/ListCard";
import { ListRow } from "../lists/ListRow";
import { CheckMark } from "../lists/SelectionRows";
import { Sheet } from "./Sheet";

export interface MenuItem {
  label: string;
  description?: string;
  icon?: IconName;
  isDestructive?: boolean;
  /** Set on every item of a menu that picks one value. */
  isSelected?: boolean;
  onPress: () => void;
}

export interface MenuOptions {
  title: string;
  message?: string;
  /** False entries are skipped, for conditional items. */
  items: (MenuItem | false)[];
}

/** `children` are shown above the items. */
export function MenuSheet({
  items,
  children,
  ...sheetProps
}: PropsWithChildren<MenuOptions & { onClose: () => void }>) {
  return (
    <Sheet {...sheetProps}>
      {children}
      <ListCard>
        {items
          .filter((item) => item !== false)
          .map(({ isSelected, ...item }, index) => (
            <ListRow
              key={index}
              role={isSelected === undefined ? "button" : "radio"}
              aria-checked={isSelected}
              title={item.label}
              subtitle={item.description}
              icon={item.icon}
              isDestructive={item.isDestructive}
              trailing={isSelected === undefined ? null : <CheckMark isChecked={isSelected} />}
              onPress={() => {
                sheetProps.onClose();
                item.onPress();
              }}
            />
          ))}
      </ListCard>
    </Sheet>
  );
}
