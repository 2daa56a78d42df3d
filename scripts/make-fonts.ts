// Cuts the sheet's fonts down to the letters it prints, and writes them as modules, which need no
// native asset linking. Their layout tables go too: shaping text with them is most of a sheet's time.
import { readFileSync, writeFileSync } from 'node:fs';
import { create, type Font } from 'fontkit';
import subsetFont from 'subset-font';

type Range = [first: number, last: number];

const ascii: Range = [0x20, 0x7e];
const wanted: Range[] = [
  ascii,
  [0xa0, 0x24f], // Latin
  [0x250, 0x2bf], // Letters of Azerbaijani and African alphabets, and modifier apostrophes
  [0x300, 0x328], // Accents that have no precomposed letter
  [0x384, 0x3ce], // Greek
  [0x400, 0x4ff], // Cyrillic
  [0x1e00, 0x1eff], // Welsh and Vietnamese
  [0x2000, 0x2044], // Punctuation
  [0x20a0, 0x20bf], // Currencies
  [0x2116, 0x2122], // № and ™
  [0x2153, 0x215e], // Fractions
  [0x2212, 0x2212], // Minus
  [0xfffd, 0xfffd], // The mark for everything else
];

const textOf = (ranges: Range[]): string =>
  ranges
    .map(([first, last]) =>
      String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, i) => first + i)),
    )
    .join('');

const subset = (path: string, ranges: Range[]): Promise<Buffer> =>
  subsetFont(readFileSync(path), textOf(ranges), {
    targetFormat: 'truetype',
    noLayoutClosure: true,
    noHinting: true,
    notdefOutline: true,
    dropTables: ['GSUB', 'GPOS', 'GDEF'],
  });

const noto = (weight: string): string =>
  `node_modules/@expo-google-fonts/noto-sans/${weight}/NotoSans_${weight}.ttf`;

function writeModule(name: string, source: string): void {
  writeFileSync(
    `src/sheet/${name}.generated.ts`,
    `// Made by \`npm run make:fonts\`.\n${source}\n`,
  );
}

async function main(): Promise<void> {
  const fonts = {
    regular: await subset(noto('400Regular'), wanted),
    bold: await subset(noto('700Bold'), wanted),
    display: await subset('assets/fonts/BarlowSemiCondensed-Bold.ttf', [ascii, [0xa3, 0xa3]]),
  };
  const entries = Object.entries(fonts).map(
    ([name, bytes]) => `  ${name}: '${bytes.toString('base64')}',`,
  );
  writeModule(
    'fonts',
    `// Noto Sans and Barlow, under the SIL Open Font License: see assets/fonts.\nexport const fonts = {\n${entries.join('\n')}\n};`,
  );

  const regular = create(fonts.regular) as Font;
  const covered = Array.from(textOf(wanted), (letter) => letter.charCodeAt(0))
    .filter((code) => regular.hasGlyphForCodePoint(code))
    .map((code) => `\\u${code.toString(16).padStart(4, '0')}`);
  writeModule('coverage', `export const coverage = '${covered.join('')}';`);
}

void main();
