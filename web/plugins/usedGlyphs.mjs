import {readdirSync, readFileSync, statSync} from 'node:fs';
import {join} from 'node:path';

// What react-native-paper's components draw without being asked.
const PAPER_ICONS = [
  'arrow-left',
  'check',
  'checkbox-blank-outline',
  'checkbox-marked',
  'chevron-down',
  'chevron-up',
  'close',
  'magnify',
];

const scriptsIn = (path) =>
  statSync(path).isDirectory()
    ? readdirSync(path, {recursive: true})
        .filter((name) => name.endsWith('.js'))
        .map((name) => join(path, name))
    : [path];

/** The entries of a glyph map whose names stand as strings in the sources. */
const usedGlyphs = (glyphMap, sources) => {
  const strings = sources
    .flatMap(scriptsIn)
    .flatMap(
      (file) =>
        readFileSync(file, 'utf8').match(/(?<=['"])[a-z\d-]+(?=['"])/g) ?? [],
    );
  const names = new Set([...PAPER_ICONS, ...strings]);
  return Object.fromEntries(
    Object.entries(glyphMap).filter(([name]) => names.has(name)),
  );
};

export {usedGlyphs};
