/** Breaks a line at spaces, and inside a word only if the word is wider than a whole line. */
export function wrap(text: string, width: number, measure: (text: string) => number): string[] {
  if (measure(text) <= width) return [text];
  const lines: string[] = [];
  let line = '';
  let used = 0;
  const add = (part: string): void => {
    const partWidth = measure(part);
    if (line && used + partWidth > width && used + measure(part.trimEnd()) > width) {
      lines.push(line.trimEnd());
      [line, used] = ['', 0];
    }
    line += part;
    used += partWidth;
  };
  for (const word of text.match(/\S+ ?| /g) ?? []) {
    if (measure(word) > width) Array.from(word).forEach(add);
    else add(word);
  }
  return [...lines, line];
}
