import { normalizeEncoding } from "@exodus/bytes/encoding.js";

const LANGUAGE_DRIVER_ENCODINGS = {
  0x03: "windows-1252",
  0x13: "shift_jis",
  0x4d: "gbk",
  0x4e: "euc-kr",
  0x4f: "big5",
  0x57: "windows-1252",
  0x58: "windows-1252",
  0x59: "windows-1252",
  0x65: "ibm866",
  0xc8: "windows-1250",
  0xc9: "windows-1251",
  0xca: "windows-1254",
  0xcb: "windows-1253",
};
const CODE_PAGE_ENCODINGS = {
  866: "ibm866",
  932: "shift_jis",
  936: "gbk",
  949: "euc-kr",
  950: "big5",
  65001: "utf-8",
};
// These do not always decode the byte 0 as `VALUE_SEPARATOR`, so values would move between records.
const UNSUPPORTED_ENCODING = /^(?:replacement|utf-16|iso-2022)/;

/**
 * ArcGIS writes a .cpg file as "UTF-8", "1252", "ANSI 1252", "OEM 866" or "88591". A code page with
 * no decoder, such as 850, is read as UTF-8, which keeps its ASCII and marks every other character.
 */
export function resolveDbfEncoding(codePage, languageDriverId) {
  const code = codePage.replace(/^(?:ANSI|OEM|CP) ?/i, "");
  const label = code
    .replace(/^(125\d|874)$/, "windows-$1")
    .replace(/^(?:ISO ?)?8859-?(\d+)$/i, "iso-8859-$1");
  const encoding = normalizeEncoding(
    CODE_PAGE_ENCODINGS[Number(code)] ?? label,
  );

  if (encoding && !UNSUPPORTED_ENCODING.test(encoding)) return encoding;
  return LANGUAGE_DRIVER_ENCODINGS[languageDriverId] ?? "utf-8";
}
