import { MAX_NOTES_LENGTH } from "@flankline/core/sync";
import Paperclip from "lucide-react-native/icons/paperclip";
import Pencil from "lucide-react-native/icons/pencil";
import Zap from "lucide-react-native/icons/zap";
import ZapOff from "lucide-react-native/icons/zap-off";
import { useRef, useState } from "react";
import { Keyboard, KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import {
  definePersistedStore,
  useInstance,
  useInstanceState,
} from "../../../runtime/index.js";
import {
  AppBar,
  Badge,
  createThemedStyles,
  Dock,
  IconButton,
  TextField,
} from "../../../ui/index.js";
import { PositionReadout } from "../../position/index.js";
import { DraftsBanner } from "../import/DraftsBanner.js";
import { useStrings } from "../strings.js";
import { HeadingPill } from "./HeadingPill.js";
import { ShutterRow } from "./ShutterRow.js";
import { useCapture } from "./use-capture.js";
import { Viewfinder } from "./Viewfinder.js";

/** `note` is for the next photo, and outlives the screen until that photo is taken. */
const getCameraStore = definePersistedStore("photo-camera", {
  isFlashOn: false,
  note: "",
});

/** The viewfinder and its controls. Each press of the shutter adds a photo to `target`. */
export function CaptureView({ target }) {
  const styles = useStyles();
  const t = useStrings();
  const insets = useSafeAreaInsets();
  const cameraStore = useInstance(getCameraStore);
  const { isFlashOn, note } = useInstanceState(getCameraStore);
  const { capturePhoto, isCapturing } = useCapture(target);
  const [isReady, setIsReady] = useState(false);
  const cameraRef = useRef(null);

  function handleShutterPress() {
    Keyboard.dismiss();
    capturePhoto({
      cameraView: cameraRef.current,
      note: note.trim(),
      onStored: () => cameraStore.setState({ note: "" }),
    });
  }

  const flashButton = (
    <IconButton
      icon={isFlashOn ? Zap : ZapOff}
      label={t(isFlashOn ? "camera.flashOff" : "camera.flashOn")}
      color={isFlashOn ? "colorAccent" : "colorText"}
      haptic="selection"
      onPress={() => cameraStore.setState({ isFlashOn: !isFlashOn })}
    />
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={{ paddingTop: insets.top }}>
        <AppBar title={t("camera.title")} closeIcon actions={flashButton} />
      </View>
      <Viewfinder
        cameraRef={cameraRef}
        flash={isFlashOn ? "on" : "off"}
        onReadyChange={setIsReady}
      >
        <HeadingPill />
        {target.itemId && (
          <Badge
            tone="readout"
            icon={Paperclip}
            label={t("camera.attachingTo", { name: target.name })}
            style={styles.target}
          />
        )}
        {!isCapturing && <DraftsBanner />}
      </Viewfinder>
      <Dock readout={<PositionReadout />}>
        <TextField
          filled
          icon={Pencil}
          placeholder={t("addNote")}
          maxLength={MAX_NOTES_LENGTH}
          returnKeyType="done"
          readOnly={isCapturing}
          value={note}
          onChangeText={(text) => cameraStore.setState({ note: text })}
        />
        <ShutterRow
          itemId={target.itemId}
          isReady={isReady}
          isCapturing={isCapturing}
          onShutterPress={handleShutterPress}
        />
      </Dock>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((theme) => ({
  screen: { flex: 1, backgroundColor: theme.colorBackground },
  target: { alignSelf: "center" },
}));
