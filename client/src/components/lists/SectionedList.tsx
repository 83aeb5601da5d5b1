import type { ReactElement } from "react";
import { View } from "react-native";
import { FLOATING_BUTTON_INSET } from "../buttons/FloatingButton";
import { ListCell } from "./ListCard";
import { VirtualList } from "./VirtualList";

export interface ListSection<Item> {
  key: string;
  header: ReactElement;
  items: readonly Item[];
}

interface SectionedListProps<Item> {
  sections: ListSection<Item>[];
  renderItem: (item: Item) => ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
}

type Row<Item> =
  | { type: "header"; key: string; header: ReactElement }
  | { type: "item"; key: string; item: Item; isFirst: boolean; isLast: boolean };

const CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: FLOATING_BUTTON_INSET };

function listRows<Item extends { id: string }>({
  key,
  header,
  items,
}: ListSection<Item>): Row<Item>[] {
  const itemRows = items.map<Row<Item>>((item, index) => ({
    type: "item",
    key: item.id,
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  return [{ type: "header", key: `header/${key}`, header }, ...itemRows];
}

/** A virtualised list of titled cards, with room below it for a floating button. */
export function SectionedList<Item extends { id: string }>(props: SectionedListProps<Item>) {
  return (
    <VirtualList
      data={props.sections.flatMap(listRows)}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      contentContainerStyle={CONTENT_STYLE}
      // A section added at the top must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={props.header}
      ListFooterComponent={props.footer}
      renderItem={({ item: row }) =>
        row.type === "header" ? (
          <View className="py-3">{row.header}</View>
        ) : (
          <ListCell isFirst={row.isFirst} isLast={row.isLast}>
            {props.renderItem(row.item)}
          </ListCell>
        )
      }
    />
  );
}
