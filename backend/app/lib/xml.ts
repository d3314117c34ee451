import { DOMParser, onErrorStopParsing, XMLSerializer, type Document, type Element } from "@xmldom/xmldom";

export type Attributes = Record<string, string | undefined>;

export const parseXml = (xml: string): Document =>
  new DOMParser({ onError: onErrorStopParsing }).parseFromString(xml, "application/xml");

export const printXml = (document: Document): string => new XMLSerializer().serializeToString(document);

/** The first element of that name, whatever prefix the document gives its namespace. */
export function firstElement(document: Document, namespace: string, name: string): Element {
  const element = document.getElementsByTagNameNS(namespace, name).item(0);
  if (!element) throw new Error(`The document has no ${name}`);
  return element;
}

/** An attribute that is undefined is left out. */
export function setAttributes(element: Element, attributes: Attributes): void {
  for (const [name, value] of Object.entries(attributes)) {
    if (value !== undefined) element.setAttribute(name, value);
  }
}

export function appendElement(
  parent: Element,
  namespace: string,
  name: string,
  attributes: Attributes = {},
): Element {
  const element = parent.ownerDocument!.createElementNS(namespace, name);
  setAttributes(element, attributes);
  parent.appendChild(element);
  return element;
}
