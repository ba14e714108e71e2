import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Text } from "./Text";
import { RADII, SPACING } from "./tokens";
import { Touchable } from "./Touchable";

interface Props<Option extends string> {
  readonly options: readonly Option[];
  readonly selectedOption: Option;
  readonly onSelect: (option: Option) => void;
}

export function SegmentedControl<Option extends string>({
  options,
  selectedOption,
  onSelect,
}: Props<Option>) {
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option === selectedOption;
        return (
          <Touchable
            key={option}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(option)}
            style={styles.segment(isSelected)}
          >
            <Text
              variant="captionStrong"
              color={isSelected ? "brand" : "secondaryText"}
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
            >
              {option}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  track: { flexDirection: "row", borderRadius: RADII.full, backgroundColor: colors.well },
  segment: (isSelected: boolean) => ({
    flexGrow: 1,
    flexShrink: 1,
    alignItems: "center",
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.full,
    borderWidth: 3,
    borderColor: colors.well,
    backgroundColor: isSelected ? colors.card : colors.well,
  }),
}));
