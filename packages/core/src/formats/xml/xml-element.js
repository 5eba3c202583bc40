const NO_ELEMENTS = Object.freeze([]);

function getNodeAt(index) {
  return this[index];
}

function collectDescendants(element, tagName, matches) {
  const { childNodes } = element;
  for (let index = 0; index < childNodes.length; index++) {
    const child = childNodes[index];
    if (child.tagName === tagName) matches.push(child);
    if (child.childNodes !== NO_ELEMENTS)
      collectDescendants(child, tagName, matches);
  }
  return matches;
}

/**
 * The part of the DOM's `Element` that @tmcw/togeojson reads. Hermes has no DOM, and a complete
 * implementation is several times slower. Names have no namespace prefix, `childNodes` holds only
 * elements, and `textContent` is the element's own text.
 */
export class XmlElement {
  /**
   * @param {string} tagName
   * @param {Record<string, string>} [attributeValues]
   */
  constructor(tagName, attributeValues) {
    this.nodeType = 1;
    this.tagName = tagName;
    this.nodeName = tagName;
    this.attributeValues = attributeValues;
    this.textContent = "";
    this.parentNode = null;
    this.childNodes = NO_ELEMENTS;
  }

  /** Creates an element that contains `children`, which keep their own `parentNode`. */
  static wrap(tagName, children) {
    const element = new XmlElement(tagName);
    children.forEach((child) => element.appendChild(child));
    return element;
  }

  appendChild(child) {
    if (this.childNodes === NO_ELEMENTS) {
      this.childNodes = [];
      this.childNodes.item = getNodeAt;
    }
    this.childNodes.push(child);
  }

  getAttribute(attributeName) {
    return this.attributeValues?.[attributeName] ?? null;
  }

  getElementsByTagName(tagName) {
    return collectDescendants(this, tagName, []);
  }

  getElementsByTagNameNS() {
    return NO_ELEMENTS;
  }

  /** Text is already merged, so there is nothing to normalise. */
  normalize() {}

  /** Returns the first child named `tagName`. */
  findChild(tagName) {
    return this.childNodes.find((child) => child.tagName === tagName);
  }

  /** Returns the trimmed text of the first child named `tagName`, or "". */
  getChildText(tagName) {
    return this.findChild(tagName)?.textContent.trim() ?? "";
  }
}
