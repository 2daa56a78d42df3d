import { readFileSync } from 'node:fs';
import { XMLParser, XMLValidator } from 'fast-xml-parser';

/** An element's one key is its tag. */
type XmlNode = { [tag: string]: XmlNode[] };

export function readXml(path: string): string {
  const xml = readFileSync(path, 'utf8');
  const result = XMLValidator.validate(xml);
  if (result !== true) throw new Error(`${path}:${result.err.line}: ${result.err.msg}`);
  return xml;
}

function plistValue(node: XmlNode | undefined): unknown {
  const [tag, children = []] = Object.entries(node ?? {})[0] ?? [];
  const text = (nodes: XmlNode[]): string => String(nodes[0]?.['#text'] ?? '');
  switch (tag) {
    case 'string':
      return text(children);
    case 'integer':
    case 'real':
      return Number(text(children));
    case 'true':
    case 'false':
      return tag === 'true';
    case 'array':
      return children.map(plistValue);
    case 'dict': {
      const entries: Record<string, unknown> = {};
      for (let at = 0; at < children.length; at += 2) {
        const key = children[at]?.key;
        if (!key) throw new Error('A property list has a value without a key');
        entries[text(key)] = plistValue(children[at + 1]);
      }
      return entries;
    }
    default:
      throw new Error(`A property list has ${tag ?? 'nothing'} in place of a value`);
  }
}

export function readPlist(path: string): Record<string, unknown> {
  const parser = new XMLParser({ preserveOrder: true, parseTagValue: false });
  const nodes = parser.parse(readXml(path)) as XmlNode[];
  return plistValue(nodes.at(-1)?.plist?.[0]) as Record<string, unknown>;
}
