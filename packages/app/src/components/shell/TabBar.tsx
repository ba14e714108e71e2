import { MAX_BADGE_COUNT } from "@shortbell/shared";
import type { BottomTabBarProps } from "expo-router/js-tabs";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useUnreadAlerts } from "../../hooks/useAlerts";
import { Icon } from "../../ui/Icon";
import { BottomBar } from "../../ui/Overlay";
import { COMPACT_FONT_SCALE, Text } from "../../ui/Text";
import { RADII } from "../../ui/tokens";
import { Touchable } from "../../ui/Touchable";

const TABS = [
  { routeName: "index", label: "Jobs", icon: "briefcase" },
  { routeName: "alerts", label: "Alerts", icon: "notifications" },
  { routeName: "account", label: "Account", icon: "person-circle" },
] as const;

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const { unreadCount } = useUnreadAlerts();
  return (
    <BottomBar role="tablist">
      {TABS.map(({ routeName, label, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? "brand" : "secondaryText";
        const badgeCount = routeName === "alerts" ? (unreadCount ?? 0) : 0;
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            aria-label={badgeCount > 0 ? `${label}, ${badgeCount} unread` : label}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab(isSelected)}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} color={color} />
            <Text variant="tag" color={color} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {label}
            </Text>
            {badgeCount > 0 && (
              <View style={styles.badge}>
                <Text variant="tag" color="onBrand" isNumeric allowFontScaling={false}>
                  {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
                </Text>
              </View>
            )}
          </Touchable>
        );
      })}
    </BottomBar>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  tab: (isSelected: boolean) => ({
    flex: 1,
    height: 50,
    alignItems: "center",
    borderRadius: RADII.full,
    backgroundColor: isSelected ? colors.brandFill : colors.raised,
  }),
  badge: {
    position: "absolute",
    top: 2,
    left: "54%",
    minWidth: 18,
    alignItems: "center",
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: RADII.full,
    backgroundColor: colors.brand,
  },
}));
