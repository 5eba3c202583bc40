/** A URL for an `<img>`. SVG that is loaded as an image cannot run scripts. */
export function buildSvgUrl(svg) {
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}
