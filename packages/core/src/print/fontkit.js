// Import fontkit through this module, which evaluates the polyfill first.
import "./text-decoder-polyfill.js";

export { default as fontkit } from "@cantoo/fontkit";
