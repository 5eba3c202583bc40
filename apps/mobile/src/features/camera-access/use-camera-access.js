import { useEffect, useState } from "react";
import { useServices } from "../../runtime/index.js";

/**
 * Asks for the camera on mount, and checks again when the user returns from Settings.
 *
 * @returns {"asking" | "granted" | "denied"}
 */
export function useCameraAccess() {
  const { camera, appState, errorReporter } = useServices();
  const [access, setAccess] = useState("asking");

  useEffect(() => {
    const applyPermission = (request) =>
      request.then(
        ({ isGranted }) => setAccess(isGranted ? "granted" : "denied"),
        errorReporter.reportError,
      );

    applyPermission(camera.requestPermission());
    return appState.subscribe(
      (isActive) => isActive && applyPermission(camera.getPermission()),
    );
  }, [camera, appState, errorReporter]);

  return access;
}
