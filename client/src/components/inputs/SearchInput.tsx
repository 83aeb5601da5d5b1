import { useTranslation } from "react-i18next";
import { IconButton } from "../buttons/IconButton";
import { Icon } from "../icons/Icon";
import { TextInput } from "./TextInput";

interface SearchInputProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchInput(props: SearchInputProps) {
  const { t } = useTranslation();
  return (
    <TextInput
      {...props}
      placeholder={props.label}
      autoCorrect={false}
      autoCapitalize="none"
      returnKeyType="search"
      maxLength={120}
      leading={<Icon name="magnify" color="text-muted" />}
      trailing={
        props.value !== "" && (
          <IconButton
            icon="close-circle"
            color="text-muted"
            label={t("actions.clearSearch")}
            onPress={() => props.onChangeText("")}
          />
        )
      }
    />
  );
}
