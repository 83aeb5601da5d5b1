import type { ReactNode } from "react";
import { Pressable, View, type PressableProps } from "react-native";
import { Icon, type IconName } from "../icons/Icon";
import { Text } from "../text/Text";

export interface ListRowProps extends Pick<PressableProps, "role" | "aria-checked" | "aria-label"> {
  title: string;
  subtitle?: ReactNode;
  /** A plain icon. Use `leading` for a tile or an avatar. */
  icon?: IconName;
  leading?: ReactNode;
  /** Muted text before the chevron. */
  value?: string;
  /** Replaces the chevron of a pressable row. Null removes it. */
  trailing?: ReactNode;
  /** A control beside the pressable area, which screen readers reach separately. */
  action?: ReactNode;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
}

const ROW_CLASS_NAME = "min-h-[52px] flex-1 flex-row items-center gap-3 px-4 py-3";

export function ListRow(props: ListRowProps) {
  const { onPress, onLongPress, action } = props;
  return (
    <View className="flex-row items-center">
      {onPress ? (
        <Pressable
          role={props.role ?? "button"}
          aria-checked={props["aria-checked"]}
          aria-label={props["aria-label"]}
          disabled={props.isDisabled}
          onPress={() => onPress()}
          onLongPress={onLongPress}
          className={`${ROW_CLASS_NAME} active:opacity-60 ${props.isDisabled ? "opacity-50" : "opacity-100"}`}
        >
          <RowContent {...props} />
        </Pressable>
      ) : (
        <View className={ROW_CLASS_NAME}>
          <RowContent {...props} />
        </View>
      )}
      {action ? <View className="-ml-2 pr-3">{action}</View> : null}
    </View>
  );
}

function RowContent({ title, subtitle, icon, value, isDestructive, ...props }: ListRowProps) {
  const hasChevron = props.onPress !== undefined && props.trailing === undefined;
  return (
    <>
      {icon && <Icon name={icon} color={isDestructive ? "danger" : "accent"} />}
      {props.leading}
      <View className="flex-1">
        <Text bold color={isDestructive ? "danger" : "text"} numberOfLines={3}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color="text-muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value !== undefined && (
        <Text variant="small" color="text-muted" numberOfLines={1} className="max-w-[45%]">
          {value}
        </Text>
      )}
      {hasChevron ? <Icon name="chevron-right" size={22} color="text-muted" /> : props.trailing}
    </>
  );
}
