import {attempt, isPlainObject, pickBy} from 'es-toolkit';
import {XMLParser} from 'fast-xml-parser';
import {HttpError} from '../core/errors';
import {sanitizeValue} from '../core/json';

/** The text of each child of the root element `xml`. */
export type MessageFields = Partial<Record<string, string>>;

/** Values stay text: `MsgId` exceeds the safe integer range. */
const parser = new XMLParser({parseTagValue: false});

export function parseMessageXml(xml: string): MessageFields {
  const [, root] = attempt((): unknown => parser.parse(xml).xml);
  if (!isPlainObject(root)) {
    throw new HttpError(
      400,
      'invalid_request',
      'The body is not an XML message',
    );
  }
  return sanitizeValue(pickBy(root, value => typeof value === 'string'));
}

export function formatMessageXml(
  fields: Record<string, string | number>,
): string {
  const elements = Object.entries(fields).map(([name, value]) => {
    const content =
      typeof value === 'number'
        ? value
        : `<![CDATA[${value.replaceAll(']]>', ']]]]><![CDATA[>')}]]>`;
    return `<${name}>${content}</${name}>`;
  });
  return `<xml>${elements.join('')}</xml>`;
}
