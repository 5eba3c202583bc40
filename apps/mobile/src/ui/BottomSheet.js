import { spacing } from "@flankline/core/design";
import { useIsFocused } from "expo-router";
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  StyleSheet,
  View,
} from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FullWindowOverlay } from "react-native-screens";
import { Sheet } from "./Sheet.js";
import { FontScaleLimit } from "./Text.js";
import { createThemedStyles } from "./theme.js";

// On iOS a Modal is a view controller, and a picker or share sheet presented while it closes is
// dismissed with it. FullWindowOverlay is a plain view.
function WindowOverlay({ onClose, children }) {
  if (Platform.OS === "ios")
    return <FullWindowOverlay>{children}</FullWindowOverlay>;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}

/** A modal `Sheet` over a scrim, open while it is mounted. Close it before a system picker or share sheet opens. */
export function BottomSheet(props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  if (!isFocused) return null;

  return (
    <WindowOverlay onClose={props.onClose}>
      <GestureHandlerRootView style={styles.scrim}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={props.onClose}
            style={StyleSheet.absoluteFill}
          />
          <View
            onAccessibilityEscape={props.onClose}
            style={[styles.sheetArea, { marginTop: insets.top + spacing.sm }]}
          >
            {/* A sheet scrolls, so the limit of the control that opened it does not apply. */}
            <FontScaleLimit maxScale={Infinity}>
              <Sheet {...props} />
            </FontScaleLimit>
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </WindowOverlay>
  );
}

const useStyles = createThemedStyles((theme) => ({
  scrim: { flex: 1, backgroundColor: theme.colorScrim },
  fill: { flex: 1 },
  sheetArea: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
}));
