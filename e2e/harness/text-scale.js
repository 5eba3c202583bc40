/**
 * Runs in the page. Applies a system text size, which react-native-web ignores, within each
 * element's `allowFontScaling`, `maxFontSizeMultiplier` and `adjustsFontSizeToFit`.
 */
export function applyTextScale(scale) {
  function findProp(element, propName) {
    const fiberKey = Object.keys(element).find((key) =>
      key.startsWith("__reactFiber"),
    );
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      if (fiber.memoizedProps?.[propName] !== undefined)
        return fiber.memoizedProps[propName];
    }
  }

  function setScale({ style, dataset }, factor) {
    for (const property of ["fontSize", "lineHeight"]) {
      dataset[property] ??= parseFloat(style[property]);
      style[property] = `${dataset[property] * factor}px`;
      // React may give the element another size before the next capture.
      if (scale === 1) delete dataset[property];
    }
  }

  const elements = [
    ...document.querySelectorAll('[style*="font-size"]:not(svg *)'),
  ].filter((element) => findProp(element, "allowFontScaling") !== false);

  for (const element of elements) {
    const factor = Math.min(
      scale,
      findProp(element, "maxFontSizeMultiplier") ?? scale,
    );
    setScale(element, factor);
    if (scale > 1 && findProp(element, "adjustsFontSizeToFit"))
      setScale(
        element,
        (factor * (element.clientWidth - 1)) / element.scrollWidth,
      );
  }
}
