import { type Document, DOMParser, onWarningStopParsing } from '@xmldom/xmldom';

/** Throws if `xmlText` is not well-formed. */
export function parseXml(xmlText: string): Document {
  return new DOMParser({ onError: onWarningStopParsing }).parseFromString(xmlText, 'text/xml');
}
