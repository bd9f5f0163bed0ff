import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "./Button";
import { Icon } from "./Icon";
import { TextField } from "./TextField";
import { spacing } from "./theme";

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export const SearchField = (props: SearchFieldProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <TextField
      {...props}
      label={props.placeholder}
      hidesLabel
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon icon={Search} color="textSecondary" size={18} />}
      trailing={
        props.value !== "" && (
          <View style={{ marginRight: -spacing.md }}>
            <IconButton icon={X} label={t("common.clear")} onPress={() => props.onChangeText("")} />
          </View>
        )
      }
    />
  );
};
