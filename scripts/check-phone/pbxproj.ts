const tokenPattern = /\/\*[^]*?\*\/|\/\/.*|"(?:\\.|[^"\\])*"|[\w$./]+|\S/g;

/** Parses the old property list syntax of Xcode's project files. Escapes are left as written. */
export function parsePbxproj(source: string): unknown {
  const tokens = (source.match(tokenPattern) ?? []).filter((token) => !/^\/[*/]/.test(token));
  let at = 0;

  function fail(): never {
    throw new Error(`The Xcode project does not parse at: ${tokens.slice(at, at + 8).join(' ')}`);
  }

  function take(token: string): boolean {
    if (tokens[at] !== token) return false;
    at += 1;
    return true;
  }

  function text(): string {
    const [, quoted, bare] = /^(?:"([^]*)"|([\w$./]+))$/.exec(tokens[at] ?? '') ?? fail();
    at += 1;
    return quoted ?? bare ?? '';
  }

  function value(): unknown {
    if (take('{')) {
      const entries: Record<string, unknown> = {};
      while (!take('}')) {
        const key = text();
        if (key in entries || !take('=')) fail();
        entries[key] = value();
        if (!take(';')) fail();
      }
      return entries;
    }
    if (take('(')) {
      const items: unknown[] = [];
      while (!take(')')) {
        items.push(value());
        if (!take(',') && tokens[at] !== ')') fail();
      }
      return items;
    }
    return text();
  }

  const root = value();
  return at === tokens.length ? root : fail();
}
