import { useRouter } from "expo-router";
import { StatusBar } from "expo-status-bar";
import CameraOff from "lucide-react-native/icons/camera-off";
import KeyboardIcon from "lucide-react-native/icons/keyboard";
import { useState } from "react";
import {
  Button,
  EmptyState,
  OpenSettingsButton,
  PermissionDenied,
  Screen,
  ThemeProvider,
} from "../../ui/index.js";
import { useCameraAccess } from "../camera-access/index.js";
import { LinkSheet, TextSheet } from "./ScanResultSheet.js";
import { useStrings } from "./strings.js";
import { useScanner } from "./use-scanner.js";
import { Viewfinder } from "./Viewfinder.js";

/** Reads a QR code: an invite, a position, a web link or text. */
export function ScannerScreen() {
  const { scan, handleScan, dismissScan } = useScanner();

  return (
    <>
      <ThemeProvider themeName="dark">
        <StatusBar style="light" />
        <ScannerCamera onScan={handleScan} />
      </ThemeProvider>
      {scan?.kind === "link" && <LinkSheet link={scan} onClose={dismissScan} />}
      {scan?.kind === "text" && (
        <TextSheet text={scan.text} onClose={dismissScan} />
      )}
    </>
  );
}

function ScannerCamera({ onScan }) {
  const t = useStrings();
  const access = useCameraAccess();
  const [hasFailed, setHasFailed] = useState(false);

  if (access === "asking") return <Screen title={t("title")} closeIcon />;
  if (access === "denied") {
    return (
      <BlockedScreen action={<OpenSettingsButton />}>
        <PermissionDenied
          icon={CameraOff}
          title={t("denied.title")}
          message={t("denied.message")}
          steps={t("denied.steps", { returnObjects: true })}
        />
      </BlockedScreen>
    );
  }
  if (hasFailed) {
    return (
      <BlockedScreen
        action={
          <Button
            label={t("failed.retry")}
            onPress={() => setHasFailed(false)}
          />
        }
      >
        <EmptyState
          warning
          icon={CameraOff}
          title={t("failed.title")}
          message={t("failed.message")}
        />
      </BlockedScreen>
    );
  }
  return (
    <Viewfinder
      footer={<TypeCodeButton variant="secondary" icon={KeyboardIcon} />}
      onScan={onScan}
      onCameraError={() => setHasFailed(true)}
    />
  );
}

function BlockedScreen({ action, children }) {
  const t = useStrings();
  const footer = (
    <>
      {action}
      <TypeCodeButton variant="text" />
    </>
  );

  return (
    <Screen title={t("title")} closeIcon footer={footer}>
      {children}
    </Screen>
  );
}

function TypeCodeButton(buttonProps) {
  const t = useStrings();
  const router = useRouter();
  return (
    <Button
      label={t("typeCode")}
      onPress={() => router.replace("/join")}
      {...buttonProps}
    />
  );
}
