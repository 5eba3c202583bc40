import { decodeHTMLStrict } from "entities";
import { Parser } from "htmlparser2";

// Only known tags count, so that plain text such as "flames <2 m" or "<see Ridge 2>" is kept.
const HTML_TAG =
  /<\/?(?:a|b|i|u|p|br|hr|em|h[1-6]|[ou]l|li|t[rdh]|div|img|pre|font|span|html|body|table|style|script|center|iframe|strong)(?:\s[^<>]*)?\/?>/i;
const HIDDEN_TAGS = new Set(["head", "script", "style"]);
const CELL_TAGS = new Set(["td", "th"]);
const BLOCK_TAG = /^(?:br|p|div|tr|li|dt|dd|hr|h[1-6]|pre|table|blockquote)$/;

/**
 * Converts an HTML description to plain text, with a line per block and a table row as "key: value".
 * Text without tags keeps its line breaks.
 */
export function convertHtmlToText(html) {
  if (!HTML_TAG.test(html)) return decodeHTMLStrict(html);

  const lines = [];
  let cells = [""];
  let hiddenDepth = 0;

  function endLine() {
    const texts = cells
      .map((cell) => cell.replace(/\s+/g, " ").trim())
      .filter(Boolean);
    const isKeyValuePair = texts.length === 2;
    if (isKeyValuePair)
      lines.push(`${texts[0].replace(/:$/, "")}: ${texts[1]}`);
    else if (texts.length > 0) lines.push(texts.join(", "));
    cells = [""];
  }

  const parser = new Parser({
    onopentagname(tagName) {
      if (HIDDEN_TAGS.has(tagName)) hiddenDepth++;
      else if (CELL_TAGS.has(tagName)) cells.push("");
      else if (BLOCK_TAG.test(tagName)) endLine();
    },
    onclosetag(tagName) {
      if (HIDDEN_TAGS.has(tagName)) hiddenDepth--;
      else if (BLOCK_TAG.test(tagName)) endLine();
    },
    ontext(text) {
      if (hiddenDepth === 0) cells[cells.length - 1] += text;
    },
  });
  parser.end(html);
  endLine();

  return lines.join("\n");
}
