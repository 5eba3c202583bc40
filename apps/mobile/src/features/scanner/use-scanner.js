import { useRouter } from "expo-router";
import { useRef, useState } from "react";
import { useServices } from "../../runtime/index.js";
import { useMapCamera, usePanels } from "../map/index.js";
import { classifyScan } from "./classify-scan.js";

// A dismissed code is usually still in view, and would reopen its sheet at once.
const REPEAT_DELAY_MS = 2500;

/** Acts once on each scanned code. An invite or position leaves the screen; any other is held as `scan`. */
export function useScanner() {
  const router = useRouter();
  const mapCamera = useMapCamera();
  const { openPanel } = usePanels();
  const { clock, haptics } = useServices();
  const [scan, setScan] = useState(null);
  const activeTextRef = useRef(null);
  const dismissalRef = useRef({ text: null, atMs: 0 });

  function handleScan(text) {
    const dismissal = dismissalRef.current;
    const isRepeat =
      text === dismissal.text && clock.now() - dismissal.atMs < REPEAT_DELAY_MS;
    if (!text || isRepeat || activeTextRef.current !== null) return;

    activeTextRef.current = text;
    haptics.playHaptic("success");

    const newScan = classifyScan(text, mapCamera.getView().centre);
    if (newScan.kind === "invite")
      router.replace({ pathname: "/join", params: { code: newScan.code } });
    else if (newScan.kind === "position")
      openPanel("search", { query: newScan.text });
    else setScan(newScan);
  }

  function dismissScan() {
    dismissalRef.current = { text: activeTextRef.current, atMs: clock.now() };
    activeTextRef.current = null;
    setScan(null);
  }

  return { scan, handleScan, dismissScan };
}
