import { SaxesParser } from 'saxes';
import { AppError } from '../AppError';
import type { Task } from '../task';
import { createNameTable } from './nameTable';
import { createInvalidNumberError, parseNumberField } from './numberFields';
import { scanNumberList } from './scanNumberList';
import type { Vertex } from './vertices';

const CHUNK_LENGTH = 32_768;
const MAX_ELEMENT_DEPTH = 64;
/** Padding and the DOS end-of-file mark. */
const TRAILING_PADDING = /^[\s\0\x1a]*$/;

export interface XmlElement {
  /** Without the namespace prefix, and without the class that JPGIS puts before a role: `GM_Position.direct`. */
  name: string;
  attributes: Record<string, string | undefined>;
  text: string;
  children?: XmlElement[];
  parent?: XmlElement;
  line: number;
}

export interface XmlSchema {
  rootName: string;
  /** By element name. Each receives a complete element, which is then not kept as a child of its parent. */
  handlers: Record<string, (element: XmlElement) => void>;
  /** Elements whose text and descendants are discarded unread. */
  ignoredNames: readonly string[];
}

/**
 * Streams `text` and builds a tree only for the elements that have a handler, so memory does not grow with the
 * file. Entities that a DTD declares are refused, never expanded or fetched.
 */
export function* readXmlRecords(text: string, schema: XmlSchema): Task<void> {
  const parser = createRecordParser(schema);
  let isAtEnd = false;
  parser.on('error', (cause) => {
    if (isAtEnd) throw new AppError('formats:truncatedFile', {}, { cause });
    throw new AppError('formats:invalidXml', { line: parser.line }, { cause });
  });
  const markupEnd = text.lastIndexOf('>') + 1;
  const end = TRAILING_PADDING.test(text.slice(markupEnd)) ? markupEnd : text.length;
  for (let start = Math.max(0, text.search(/\S/)); start < end; start += CHUNK_LENGTH) {
    parser.write(text.slice(start, Math.min(start + CHUNK_LENGTH, end)));
    // Refuses a large truncated file after its first chunk.
    if (start < CHUNK_LENGTH && end > CHUNK_LENGTH && !hasEndTag(text.slice(0, end), schema.rootName)) {
      throw new AppError('formats:truncatedFile');
    }
    yield start / end;
  }
  isAtEnd = true;
  parser.close();
}

function hasEndTag(text: string, name: string): boolean {
  return new RegExp(`[/:]${name}\\s*>`).test(text.slice(-CHUNK_LENGTH));
}

function createRecordParser({ rootName, handlers, ignoredNames }: XmlSchema): SaxesParser {
  const parser = new SaxesParser();
  const handlersByName = new Map(Object.entries(handlers));
  const ignoredNameSet = new Set(ignoredNames);
  const getLocalName = createNameTable((name) => name.replace(/^.*[:.]/, ''));
  let current: XmlElement | undefined;
  let depth = 0;
  let ignoredDepth = Infinity;
  let openRecordCount = 0;

  parser.on('opentag', (tag) => {
    depth += 1;
    if (depth > MAX_ELEMENT_DEPTH) throw new AppError('formats:xmlTooDeep', { limit: MAX_ELEMENT_DEPTH });
    if (depth > ignoredDepth) return;
    const name = getLocalName(tag.name);
    if (depth === 1 && name !== rootName) throw new AppError('formats:unexpectedXmlRoot', { name });
    current = {
      name,
      attributes: tag.attributes,
      text: '',
      children: undefined,
      parent: current,
      line: parser.line,
    };
    if (handlersByName.has(name)) openRecordCount += 1;
    if (ignoredNameSet.has(name)) ignoredDepth = depth;
  });

  const appendText = (text: string): void => {
    if (current && openRecordCount > 0 && depth < ignoredDepth && text.trim() !== '') current.text += text;
  };
  parser.on('text', appendText);
  parser.on('cdata', appendText);

  parser.on('closetag', () => {
    depth -= 1;
    if (depth >= ignoredDepth || !current) return;
    ignoredDepth = Infinity;
    const element = current;
    current = element.parent;
    const handler = handlersByName.get(element.name);
    if (handler) {
      openRecordCount -= 1;
      handler(element);
    } else if (current && openRecordCount > 0) {
      (current.children ??= []).push(element);
    }
  });
  return parser;
}

export function findChild(element: XmlElement, name: string): XmlElement | undefined {
  return element.children?.find((child) => child.name === name);
}

/** Trimmed; undefined when the child is absent or empty. */
export function getChildText(element: XmlElement, name: string): string | undefined {
  return findChild(element, name)?.text.trim() || undefined;
}

/** In document order. The search does not continue inside a match. */
export function findDescendants(element: XmlElement, name: string, matches: XmlElement[] = []): XmlElement[] {
  for (const child of element.children ?? []) {
    if (child.name === name) matches.push(child);
    else if (child.children) findDescendants(child, name, matches);
  }
  return matches;
}

/** Throws AppError unless `text` is one finite number. */
export function parseXmlNumber(text: string, line: number): number {
  const value = parseNumberField(text);
  if (Number.isNaN(value)) throw createInvalidNumberError(text, line);
  return value;
}

export function parseNumberAttribute(element: XmlElement, name: string): number | undefined {
  const text = element.attributes[name];
  return text ? parseXmlNumber(text, element.line) : undefined;
}

export function parseNumberList({ text, line }: XmlElement): number[] {
  // Nearly every list has single spaces, and splitting at a pattern takes several times as long.
  const values = scanNumberList(text);
  if (!values.includes(NaN)) return values;
  return text
    .trim()
    .split(/\s+/)
    .map((field) => parseXmlNumber(field, line));
}

/** Reads `northing easting [height]`. */
export function parsePosition(element: XmlElement): Vertex {
  const values = parseNumberList(element);
  if (values.length < 2 || values.length > 3) throw createInvalidNumberError(element.text, element.line);
  return { x: values[0], y: values[1], h: values.length === 3 ? values[2] : undefined };
}
