import Hourglass from "lucide-react-native/icons/hourglass";
import { useEffect, useState } from "react";
import { Banner } from "../../ui/index.js";
import { useStrings } from "./strings.js";

/** Well before the renderer's timeout, which must allow for a large scan on an old phone. */
const NOTICE_DELAY_MS = 15_000;

/** Appears when it has been mounted for a long time. Change its `key` whenever work progresses. */
export function SlowWorkNotice() {
  const t = useStrings();
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), NOTICE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isSlow) return null;
  return (
    <Banner
      icon={Hourglass}
      title={t("progress.slowTitle")}
      message={t("progress.slowMessage")}
    />
  );
}
