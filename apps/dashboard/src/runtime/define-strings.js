import { createInstance } from "i18next";
import { useTranslation } from "react-i18next";

const i18n = createInstance();
// React renders text as text, so HTML escaping would show as entities.
i18n.init({
  lng: "en",
  resources: {},
  initAsync: false,
  interpolation: { escapeValue: false },
});

/**
 * Declares a feature's English text and returns the hook that gives its i18next `t` function.
 * Outside React, the same function is the hook's `translate` property.
 */
export function defineStrings(namespace, resources) {
  i18n.addResourceBundle("en", namespace, resources);

  function useStrings() {
    return useTranslation(namespace, { i18n }).t;
  }
  useStrings.translate = i18n.getFixedT(null, namespace);
  return useStrings;
}
