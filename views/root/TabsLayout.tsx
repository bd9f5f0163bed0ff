import { type BottomTabBarProps, Tabs } from "expo-router/js-tabs";
import CircleUserRound from "lucide-react-native/icons/circle-user-round";
import Compass from "lucide-react-native/icons/compass";
import Flag from "lucide-react-native/icons/flag";
import Ticket from "lucide-react-native/icons/ticket";
import UsersRound from "lucide-react-native/icons/users-round";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Icon, Pressable, Row, Text, spacing, useTheme } from "@/components";

const TABS = [
  { routeName: "index", titleKey: "discover", icon: Compass },
  { routeName: "tickets", titleKey: "tickets", icon: Ticket },
  { routeName: "teams", titleKey: "teams", icon: UsersRound },
  { routeName: "organize", titleKey: "organize", icon: Flag },
  { routeName: "profile", titleKey: "profile", icon: CircleUserRound },
] as const;

// The default tab bar has equal columns, which truncate «Διοργάνωση» at 320 points.
const TabBar = ({ state, navigation, insets }: BottomTabBarProps): ReactElement => {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Row
      role="tablist"
      style={[styles.bar, { paddingBottom: insets.bottom, borderColor: colors.border }]}
    >
      {TABS.map(({ routeName, titleKey, icon }, index) => {
        const color = state.index === index ? "accent" : "textSecondary";
        return (
          <Pressable
            key={routeName}
            role="tab"
            aria-selected={state.index === index}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            <Icon icon={icon} color={color} size={23} />
            <Text variant="badge" color={color} maxFontSizeMultiplier={1.1} style={styles.title}>
              {t(`common.tabs.${titleKey}`)}
            </Text>
          </Pressable>
        );
      })}
    </Row>
  );
};

export const TabsLayout = (): ReactElement => (
  <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
    {TABS.map(({ routeName }) => (
      <Tabs.Screen key={routeName} name={routeName} />
    ))}
  </Tabs>
);

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.xs, borderTopWidth: 1 },
  tab: { flexGrow: 1, alignItems: "center", gap: 1, paddingTop: spacing.sm, paddingBottom: 6 },
  title: { fontSize: 11 },
});
