import { useEffect, useState } from "react";

/** The browser's time, updated every `intervalMs`. */
export function useNow(intervalMs) {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return now;
}
