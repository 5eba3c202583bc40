// encodeURIComponent throws on half of an emoji, which a truncated name can end with.
const LONE_SURROGATE = /[\uD800-\uDFFF]/gu;

/** Apple Maps changed its directions link in iOS 18.4. */
function hasUnifiedAppleLinks(systemVersion) {
  const [major, minor = 0] = String(systemVersion).split(".").map(Number);
  return major > 18 || (major === 18 && minor >= 4);
}

/** Percent-encodes a `geo:` label, whose own parentheses would otherwise end it. */
function encodeLabel(label) {
  return encodeURIComponent(label.replace(LONE_SURROGATE, ""))
    .replaceAll("(", "%28")
    .replaceAll(")", "%29");
}

/**
 * Lists the navigation apps of a platform, each with the link that starts driving directions.
 *
 * @param {{ lat: number, lon: number, name?: string }} target
 * @param {{ platform: "ios" | "android", systemVersion: string | number }} device
 * @returns {{ app: string, url: string }[]}
 */
export function listNavigationLinks(target, { platform, systemVersion }) {
  const pair = `${target.lat.toFixed(6)},${target.lon.toFixed(6)}`;
  const encodedPair = encodeURIComponent(pair);
  const sharedLinks = [
    {
      app: "google",
      url: `https://www.google.com/maps/dir/?api=1&destination=${encodedPair}&travelmode=driving`,
    },
    { app: "waze", url: `https://waze.com/ul?ll=${encodedPair}&navigate=yes` },
  ];

  if (platform === "android") {
    const label = target.name ? `(${encodeLabel(target.name)})` : "";
    return [...sharedLinks, { app: "other", url: `geo:0,0?q=${pair}${label}` }];
  }

  const appleUrl = hasUnifiedAppleLinks(systemVersion)
    ? `https://maps.apple.com/directions?destination=${pair}&mode=driving`
    : `https://maps.apple.com/?daddr=${pair}&dirflg=d`;
  return [{ app: "apple", url: appleUrl }, ...sharedLinks];
}
