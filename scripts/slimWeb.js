// Metro ships every module and font whole. These are the parts of the heaviest ones that the browser app uses.
import { build } from 'esbuild';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';
import subsetFont from 'subset-font';
import { appFolder } from './expo.js';

const require = createRequire(import.meta.url);
const folder = join(appFolder, 'dist-slim');
const sources = join(appFolder, 'src');
const source = readdirSync(sources, { recursive: true })
  .filter((name) => /\.tsx?$/.test(name))
  .map((name) => readFileSync(join(sources, name), 'utf8'))
  .join('\n');

const turkishPhonesOnly = {
  name: 'turkish-phones-only',
  setup: (bundler) =>
    bundler.onLoad({ filter: /metadata\.mobile\.json\.js$/ }, () => {
      const { version, countries } = require('libphonenumber-js/metadata.mobile.json');
      const metadata = { version, country_calling_codes: { 90: ['TR'] }, countries: { TR: countries.TR } };
      return { contents: JSON.stringify(metadata), loader: 'json' };
    }),
};

/** The domain package with only as much of zod and libphonenumber-js as it calls. */
async function domain() {
  const path = require.resolve('@scholarship/domain');
  const options = { bundle: true, format: 'esm', write: false, plugins: [turkishPhonesOnly] };
  const { outputFiles } = await build({ entryPoints: [path], ...options });
  return [{ path, name: 'domain.js', contents: outputFiles[0].contents }];
}

/** Latin letters and punctuation, and whatever the app's own texts hold. Other scripts get the system's font. */
function textFonts() {
  const between = (first, last) =>
    String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, n) => first + n));
  const characters = `${between(0x20, 0x17f)}${between(0x2010, 0x2027)}Əə€₺${source}`;
  return Promise.all(
    [...source.matchAll(/@expo-google-fonts\/inter\/(\w+)/g)].map(async ([module, weight]) => {
      const path = require.resolve(`${module}/Inter_${weight}.ttf`);
      const keepFeatures = ['kern', 'tnum', 'ccmp', 'locl', 'mark'];
      return { path, contents: await subsetFont(readFileSync(path), characters, { keepFeatures }) };
    }),
  );
}

/** The icons whose name, or whose filled twin's name, is quoted anywhere in the app. */
async function icons() {
  const vendor = '@expo/vector-icons/build/vendor/react-native-vector-icons';
  const [map, font] = [`${vendor}/glyphmaps/Ionicons.json`, `${vendor}/Fonts/Ionicons.ttf`].map((name) =>
    require.resolve(name),
  );
  const quoted = new Set(source.match(/(?<=['"`])[a-z-]+(?=['"`])/g));
  const used = Object.entries(require(map)).filter(
    ([name]) => quoted.has(name) || quoted.has(name.replace(/-outline$/, '')),
  );
  return [
    { path: map, contents: JSON.stringify(Object.fromEntries(used)) },
    {
      path: font,
      contents: await subsetFont(readFileSync(font), String.fromCodePoint(...used.map(([, code]) => code))),
    },
  ];
}

/** Writes the slim files, and gives the path of each by the path of the file that it stands in for. */
export async function slimWeb() {
  mkdirSync(folder, { recursive: true });
  const replacements = {};
  for (const { path, name = basename(path), contents } of (
    await Promise.all([domain(), textFonts(), icons()])
  ).flat()) {
    replacements[path] = join(folder, name);
    writeFileSync(replacements[path], contents);
  }
  return replacements;
}
