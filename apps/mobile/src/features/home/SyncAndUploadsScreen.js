import { usePhotoUploads } from "../photos/index.js";
import { SyncScreen } from "../sync/index.js";

/** The Sync screen, with waiting photo uploads beside waiting edits. */
export function SyncAndUploadsScreen() {
  return <SyncScreen {...usePhotoUploads()} />;
}
