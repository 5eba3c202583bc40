import { decodeXML } from "entities";
import { Parser } from "saxen";
import { ImportError } from "../import/import-error.js";
import { XmlElement } from "./xml-element.js";

const CHUNK_LENGTH = 16_384;
const MAX_DEPTH = 200;

const decodeEntities = (text) => (text.includes("&") ? decodeXML(text) : text);

function throwSyntaxError(error) {
  throw new ImportError("damaged", `XML is not well-formed: ${error.message}`);
}

function createElementParser(documentNode, tagNames, completedElements) {
  const parser = new Parser();
  let current = documentNode;
  let depth = 0;
  // Some KML writers put unescaped HTML inside <description>. It is kept as markup.
  let inlineHtmlDepth = 0;

  parser.on("openTag", (qualifiedName, getAttributes) => {
    if (current.tagName === "description") {
      inlineHtmlDepth++;
      current.textContent += `<${qualifiedName}>`;
      return;
    }
    if (++depth > MAX_DEPTH)
      throwSyntaxError({ message: `depth exceeds ${MAX_DEPTH}` });

    const attributeValues = getAttributes();
    for (const key in attributeValues)
      attributeValues[key] = decodeEntities(attributeValues[key]);

    const tagName = qualifiedName.slice(qualifiedName.indexOf(":") + 1);
    const element = new XmlElement(tagName, attributeValues);
    element.parentNode = current;
    current = element;
  });
  parser.on("closeTag", (qualifiedName, _decode, isSelfClosing) => {
    if (inlineHtmlDepth > 0) {
      inlineHtmlDepth--;
      if (!isSelfClosing) current.textContent += `</${qualifiedName}>`;
      return;
    }
    if (tagNames.has(current.tagName)) completedElements.push(current);
    else current.parentNode.appendChild(current);
    current = current.parentNode;
    depth--;
  });
  parser.on("text", (text) => {
    if (current.childNodes.length === 0)
      current.textContent += decodeEntities(text);
  });
  parser.on("cdata", (text) => {
    current.textContent += text;
  });
  parser.on("error", throwSyntaxError);
  return parser;
}

/**
 * Parses XML in chunks and passes each element named in `tagNames` to `onElement`. Those elements
 * are not added to their parent, so memory holds a few features at a time. No DTD is read.
 *
 * @param {string} text
 * @param {object} options
 * @param {Set<string>} options.tagNames
 * @param {(element: XmlElement, progress: number) => void | Promise<void>} options.onElement
 * @param {import("../../tasks/create-task.js").Task} options.task
 * @returns {Promise<XmlElement>} The document, without those elements.
 */
export async function streamXmlElements(text, { tagNames, onElement, task }) {
  const completedElements = [];
  const documentNode = new XmlElement("#document");
  const parser = createElementParser(documentNode, tagNames, completedElements);

  for (let start = 0; start < text.length;) {
    // Ending a chunk before a tag means that long text is scanned only once.
    const nextTagIndex = text.indexOf("<", start + CHUNK_LENGTH);
    const end = nextTagIndex === -1 ? text.length : nextTagIndex;
    const progress = end / text.length;
    parser.write(text.slice(start, end));

    for (const element of completedElements.splice(0))
      await onElement(element, progress);
    if (task.isYieldDue()) await task.reportProgress(progress);
    start = end;
  }
  parser.end();
  return documentNode;
}

/** Returns the local name of the root element, or undefined if `text` does not start as XML. */
export function findRootTagName(text) {
  const parser = new Parser();
  let rootTagName;

  parser.on("openTag", (qualifiedName) => {
    rootTagName = qualifiedName.split(":").at(-1);
    parser.stop();
  });
  parser.on("error", throwSyntaxError);
  parser.parse(text);
  return rootTagName;
}
