import { useEffect, useState } from "react";
import { useServices } from "../../runtime/index.js";

/** Long enough for the mount to reach the native view before the change does. */
const Z_INDEX_DELAY_MS = 100;

/**
 * Returns the `zIndex` prop for a `UrlTile` that mounts with the calling component. On iOS, setting
 * `urlTemplate` replaces the native layer, which loses a zIndex set before it.
 */
export function useTileZIndex(zIndex) {
  const { platform } = useServices();
  const [isMounted, setIsMounted] = useState(platform !== "ios");

  useEffect(() => {
    if (isMounted) return;
    const timer = setTimeout(() => setIsMounted(true), Z_INDEX_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isMounted]);

  return isMounted ? zIndex : undefined;
}
