import { useEffect, useEffectEvent, useImperativeHandle } from "react";
import { Image, StyleSheet, View } from "react-native";
import { useStore } from "zustand";

const BARCODE_INTERVAL_MS = 200;

/** Like the real camera, it reports a code repeatedly for as long as the code is in view. */
function useBarcodeEvents(barcodeText, onBarcodeScanned) {
  const reportBarcode = useEffectEvent((data) =>
    onBarcodeScanned?.({ type: "qr", data }),
  );

  useEffect(() => {
    if (!barcodeText) return undefined;
    reportBarcode(barcodeText);
    const timer = setInterval(
      () => reportBarcode(barcodeText),
      BARCODE_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [barcodeText]);
}

/**
 * A camera that always faces one scene. It reads the simulator's `hasCameraAccess`, `isCameraBusy`
 * and `barcodeText`, the QR code in view.
 *
 * @param {{ simulator: object, sceneUri?: string, capturePhoto: () => Promise<string> }} options
 *   `capturePhoto` resolves with the URI of a new image file.
 */
export function createFakeCamera({ simulator, sceneUri, capturePhoto }) {
  function CameraView({
    ref,
    style,
    onCameraReady,
    onMountError,
    onBarcodeScanned,
  }) {
    const barcodeText = useStore(simulator, (state) => state.barcodeText);
    const isRunning = useStore(
      simulator,
      (state) => state.hasCameraAccess && !state.isCameraBusy,
    );
    useBarcodeEvents(isRunning && barcodeText, onBarcodeScanned);

    const reportStart = useEffectEvent((hasStarted) => {
      if (hasStarted) onCameraReady?.();
      else onMountError?.({ message: "Camera could not be started" });
    });
    useEffect(() => reportStart(isRunning), [isRunning]);

    useImperativeHandle(ref, () => ({
      async takePictureAsync() {
        if (!isRunning) throw new Error("Camera is not ready yet");
        return { uri: await capturePhoto(), format: "jpg" };
      },
    }));

    return (
      <View testID="camera-view" style={style}>
        {isRunning && sceneUri && (
          <Image source={{ uri: sceneUri }} style={StyleSheet.absoluteFill} />
        )}
      </View>
    );
  }

  async function getPermission() {
    const { hasCameraAccess } = simulator.getState();
    return { isGranted: hasCameraAccess, canAskAgain: hasCameraAccess };
  }

  return {
    CameraView,
    getPermission,
    requestPermission: getPermission,

    /** Holds a QR code in view, or takes it away when `barcodeText` is null. */
    scanBarcode: (barcodeText) => simulator.setState({ barcodeText }),
  };
}
