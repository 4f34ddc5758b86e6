// Cuts the Ionicons font and its list of names down to the icons that the app's source names.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import everyIcon from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json';
import subsetFont from 'subset-font';

const ROOT = path.join(import.meta.dirname, '../../..');
const ASSETS = path.join(ROOT, 'apps/mobile/assets');
const SOURCES = ['apps/mobile/src', 'dev/mobile/src'].map((folder) => path.join(ROOT, folder));
const WHOLE_FONT = import.meta.resolve('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');

async function sourceIn(folder: string): Promise<string[]> {
  const files = (await readdir(folder, { recursive: true })).filter((name) => /\.tsx?$/.test(name));
  return Promise.all(files.map((name) => readFile(path.join(folder, name), 'utf8')));
}

const source = (await Promise.all(SOURCES.map(sourceIn))).flat().join('\n');
const quotedWords = new Set(source.match(/(?<=['"])[a-z\d-]+(?=['"])/g));

// A filled icon brings its outline, because the tab bar makes the one name from the other.
const icons = Object.entries(everyIcon).filter(
  ([name]) => quotedWords.has(name) || quotedWords.has(name.replace(/-outline$/, '')),
);
const glyphs = String.fromCodePoint(...icons.map(([, codePoint]) => codePoint));
const font = await subsetFont(await readFile(new URL(WHOLE_FONT)), glyphs);
const names = JSON.stringify(Object.fromEntries(icons), null, 2);

await writeFile(path.join(ASSETS, 'icons.ttf'), font);
await writeFile(path.join(ASSETS, 'icons.json'), `${names}\n`);
console.log(`Kept ${icons.length} icons in ${font.length} bytes.`);
