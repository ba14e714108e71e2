import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { useIsFocused } from "expo-router";
import { type ReactNode, useEffect, useRef } from "react";
import { Modal, useWindowDimensions, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { StyleSheet } from "react-native-unistyles";
import { IconButton } from "./Button";
import { Column, Row } from "./Layout";
import { Text } from "./Text";
import { RADII, SPACING } from "./tokens";

const MAX_HEIGHT_RATIO = 0.88;

interface Props {
  readonly title: string;
  readonly onClose: () => void;
  readonly children: ReactNode;
}

/** Open while mounted. The Modal provides Android's Back and confines the screen reader. */
export function Sheet({ title, onClose, children }: Props) {
  const sheetRef = useRef<BottomSheet>(null);
  const { height } = useWindowDimensions();
  const isScreenFocused = useIsFocused();
  const closeWithAnimation = () => sheetRef.current?.close();

  // A notification tap can navigate while the sheet is open.
  useEffect(() => {
    if (!isScreenFocused) onClose();
  }, [isScreenFocused, onClose]);

  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={closeWithAnimation}
    >
      <GestureHandlerRootView>
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          maxDynamicContentSize={height * MAX_HEIGHT_RATIO}
          backdropComponent={Backdrop}
          backgroundComponent={Background}
          handleComponent={Handle}
          onClose={onClose}
        >
          <BottomSheetScrollView>
            <Column gap="lg" style={styles.content} onAccessibilityEscape={closeWithAnimation}>
              <Row>
                <Text role="heading" variant="heading" numberOfLines={3} style={styles.title}>
                  {title}
                </Text>
                <IconButton
                  label="Close"
                  icon="close"
                  color="secondaryText"
                  onPress={closeWithAnimation}
                />
              </Row>
              {children}
            </Column>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      accessibilityLabel="Dismiss"
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

// The library's own background and handle have the role "adjustable" without being adjustable.
function Background({ pointerEvents }: BottomSheetBackgroundProps) {
  return <View pointerEvents={pointerEvents} style={styles.background} />;
}

function Handle() {
  return (
    <View style={styles.handle}>
      <View style={styles.handleIndicator} />
    </View>
  );
}

const styles = StyleSheet.create(({ colors }, runtime) => ({
  background: {
    position: "absolute",
    inset: 0,
    borderTopLeftRadius: RADII.xl,
    borderTopRightRadius: RADII.xl,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.page,
  },
  handle: { alignItems: "center", paddingVertical: SPACING.sm },
  handleIndicator: {
    width: 36,
    height: 4,
    borderRadius: RADII.full,
    backgroundColor: colors.outline,
  },
  content: { paddingHorizontal: SPACING.lg, paddingBottom: runtime.insets.bottom + SPACING.lg },
  title: { flex: 1, paddingLeft: SPACING.xs },
}));
