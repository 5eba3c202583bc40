import { createInstance } from "i18next";
import { useTranslation } from "react-i18next";

/**
 * Declares a feature's English text and returns the hook that gives its i18next `t` function.
 * Outside React, the same function is the hook's `translate` property.
 *
 * @param {string} namespace
 * @param {object} resources Nested i18next resources.
 */
export function defineStrings(namespace, resources) {
  const i18n = createInstance();
  i18n.init({
    lng: "en",
    defaultNS: namespace,
    resources: { en: { [namespace]: resources } },
    initAsync: false,
    // React Native renders text as text, so HTML escaping would show as entities.
    interpolation: { escapeValue: false },
  });

  function useStrings() {
    return useTranslation(namespace, { i18n }).t;
  }
  useStrings.translate = i18n.t;
  return useStrings;
}
