import { Children, Fragment, isValidElement, type PropsWithChildren } from "react";
import { View } from "react-native";
import { Text } from "../text/Text";

export function Divider() {
  return <View className="mx-4 h-px bg-border" />;
}

/** A card of rows with dividers between them. For long lists use `VirtualList` with `ListCell`. */
export function ListCard({ title, children }: PropsWithChildren<{ title?: string }>) {
  return (
    <View className="gap-1.5">
      {title !== undefined && (
        <Text role="heading" variant="small" bold color="text-muted" className="px-1.5">
          {title}
        </Text>
      )}
      <View className="overflow-hidden rounded-card bg-surface">
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <Divider />}
              {row}
            </Fragment>
          ))}
      </View>
    </View>
  );
}

/** Draws one row of a virtualised list as its part of a `ListCard`. */
export function ListCell(props: PropsWithChildren<{ isFirst: boolean; isLast: boolean }>) {
  return (
    <View
      className={`overflow-hidden bg-surface ${props.isFirst ? "rounded-t-card" : ""} ${props.isLast ? "rounded-b-card" : ""}`}
    >
      {!props.isFirst && <Divider />}
      {props.children}
    </View>
  );
}
