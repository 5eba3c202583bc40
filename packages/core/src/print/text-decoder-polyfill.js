import { TextDecoder as FullTextDecoder } from "@exodus/bytes/encoding.js";

// fontkit creates an ASCII decoder as it loads, and Expo's TextDecoder throws for all but UTF-8.
try {
  new TextDecoder("ascii");
} catch {
  globalThis.TextDecoder = FullTextDecoder;
}
