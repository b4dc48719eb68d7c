// Writes assets/icon-font/ with only the Material Design Icons whose names appear in the source.
import pickBy from 'lodash/pickBy';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import subsetFont from 'subset-font';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets/icon-font');
const SOURCE_DIRECTORIES = ['app', 'components', 'constants', 'contexts', 'hooks', 'dev/preview'];

function readSourceText(directory: string): string {
  const directoryPath = path.join(PROJECT_DIRECTORY, directory);
  return readdirSync(directoryPath, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => /\.tsx?$/.test(fileName))
    .map((fileName) => readFileSync(path.join(directoryPath, fileName), 'utf8'))
    .join('\n');
}

function readCodePoints(): Record<string, number> {
  const css = readFileSync(require.resolve('@mdi/font/css/materialdesignicons.css'), 'utf8');
  const matches = [...css.matchAll(/\.mdi-([\w-]+)::before {\s+content: "\\(\w+)"/g)];
  return Object.fromEntries(matches.map(([, name, hex]) => [name, parseInt(hex, 16)]));
}

async function writeIconFont(): Promise<void> {
  const sourceText = SOURCE_DIRECTORIES.map(readSourceText).join('\n');
  const stringLiterals = new Set(sourceText.match(/(?<=['"])[\w-]+(?=['"])/g));
  const glyphMap = pickBy(readCodePoints(), (_codePoint, name) => stringLiterals.has(name));
  const font = await subsetFont(
    readFileSync(require.resolve('@mdi/font/fonts/materialdesignicons-webfont.ttf')),
    String.fromCodePoint(...Object.values(glyphMap)),
  );
  writeFileSync(path.join(OUTPUT_DIRECTORY, 'icons.ttf'), font);
  writeFileSync(
    path.join(OUTPUT_DIRECTORY, 'glyph-map.json'),
    `${JSON.stringify(glyphMap, null, 2)}\n`,
  );
}

void writeIconFont();
