import js from "@eslint/js";
import { defineConfig } from "eslint/config";
import globals from "globals";

export default defineConfig([
  js.configs.recommended,
  {
    languageOptions: { ecmaVersion: "latest", globals: globals.node },
    rules: {
      eqeqeq: "error",
      "no-nested-ternary": "error",
      "prefer-const": "error",
    },
  },
]);
