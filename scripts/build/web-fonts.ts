import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import subsetFont from 'subset-font';
import { sourceFiles } from './source-files';

const { resolve } = createRequire(import.meta.url);
const IONICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';

function writeFont(directory: string, name: string, bytes: Buffer): string {
  const file = `${name}.${createHash('sha256').update(bytes).digest('hex').slice(0, 16)}.woff2`;
  writeFileSync(join(directory, file), bytes);
  return `url(/vendor/${file}) format('woff2')`;
}

/** One variable font per script; a browser fetches only those that the page uses. */
function jostRules(directory: string): string[] {
  const ranges = JSON.parse(readFileSync(resolve('@fontsource-variable/jost/unicode.json'), 'utf8')) as Record<
    string,
    string
  >;
  return Object.entries(ranges).map(([script, range]) => {
    const source = writeFont(
      directory,
      `jost-${script}`,
      readFileSync(resolve(`@fontsource-variable/jost/files/jost-${script}-wght-normal.woff2`)),
    );
    return `@font-face{font-family:Jost;font-weight:100 900;font-display:swap;src:${source};unicode-range:${range}}`;
  });
}

/** Ionicons cut down to the glyphs whose names the app's source quotes. */
async function iconRules(directory: string): Promise<string[]> {
  const glyphs = JSON.parse(readFileSync(resolve(`${IONICONS}/glyphmaps/Ionicons.json`), 'utf8')) as Record<
    string,
    number
  >;
  const source = sourceFiles('frontend')
    .filter((file) => /\.tsx?$/.test(file))
    .map((file) => readFileSync(file, 'utf8'));
  const quoted = new Set(source.join().match(/(?<=['"])[a-z-]+(?=['"])/g));
  const used = Object.entries(glyphs).filter(([name]) => quoted.has(name));
  const font = await subsetFont(
    readFileSync(resolve(`${IONICONS}/Fonts/Ionicons.ttf`)),
    String.fromCodePoint(...used.map(([, code]) => code)),
    { targetFormat: 'woff2' },
  );
  return [
    `@font-face{font-family:Ionicons;font-display:block;src:${writeFont(directory, 'icons', font)}}`,
    '[data-icon]{display:block;flex:none;width:1em;height:1em;font:normal 1em/1 Ionicons;position:relative}',
    ...used.map(([name, code]) => `[data-icon=${name}]:before{content:"\\${code.toString(16)}"}`),
  ];
}

/** Writes the web's fonts into `directory` and returns the style sheet that loads them. */
export async function writeWebFonts(directory: string): Promise<string> {
  return [...jostRules(directory), ...(await iconRules(directory))].join('');
}
