// Usage: npm run licences. Run it after adding or removing a production dependency.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { listShippedPackageDirectories } from './shippedPackages';

const OUTPUT_PATH = 'app/constants/licences.generated.json';
const COPYRIGHT_PATTERN = /^[ \t]*Copyright (?:\(c\)|©|\d).*$/gim;

interface LicensedWork {
  name: string;
  licence: string;
  copyright: string;
  /** Empty when the package has no licence file. */
  text: string;
}

const FONT_LICENCE_PATHS = {
  Fraunces: 'node_modules/@expo-google-fonts/fraunces/LICENSE_FONT',
  'Plus Jakarta Sans': 'node_modules/@expo-google-fonts/plus-jakarta-sans/LICENSE_FONT',
};

/** @expo/vector-icons bundles this font without its licence file. */
const ICON_FONT = {
  name: 'Ionicons',
  licence: 'MIT',
  copyright: 'Copyright (c) 2015-present Ionic (http://ionic.io/)',
  text: '',
};

/** The credits of docs/catalog.md. Each `use` is a key of `settings.licences.dataUses`. */
const DATA_CREDITS = [
  { name: 'Wikipedia contributors', licence: 'CC BY-SA', use: 'places' },
  { name: 'Wikivoyage contributors', licence: 'CC BY-SA', use: 'sights' },
  { name: 'GeoNames', licence: 'CC BY 4.0', use: 'settlements' },
  { name: 'Unicode CLDR', licence: 'Unicode-3.0', use: 'countries' },
  { name: 'CHELSA', use: 'climate' },
  { name: 'Android emergency-number database', licence: 'Apache-2.0', use: 'emergencyNumbers' },
];

function findCopyright(text: string): string | undefined {
  return text
    .match(COPYRIGHT_PATTERN)
    ?.map((line) => line.trim())
    .join('\n');
}

function readPackage(directory: string): LicensedWork {
  const { name, license, author, repository } = JSON.parse(
    readFileSync(path.join(directory, 'package.json'), 'utf8'),
  );
  if (typeof license !== 'string') throw new Error(`Package "${name}" has no "license" field`);
  const fileName = readdirSync(directory).find((entryName) => /^licen[cs]e(\.\w+)?$/i.test(entryName));
  const text = fileName ? readFileSync(path.join(directory, fileName), 'utf8') : '';
  // Without a copyright line, the author or else the repository identifies the holder.
  const holder = author?.name ?? author ?? repository?.url?.replace(/^git\+|\.git$/g, '') ?? '';
  return { name, licence: license, copyright: findCopyright(text) ?? holder, text };
}

function readFont(name: string, licencePath: string): LicensedWork {
  const text = readFileSync(licencePath, 'utf8');
  return { name, licence: 'OFL-1.1', copyright: findCopyright(text) ?? '', text };
}

/** Removes copyright lines, rules and hard line wraps, so that the text fits any holder and screen width. */
function formatLicenceText(text: string): string {
  return text
    .replace(COPYRIGHT_PATTERN, '')
    .replace(/^[-=]{3,}\s*$/gm, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n\n');
}

/** Takes the most common wording of each licence. An expression such as "MIT AND OFL-1.1" names two licences. */
function collectLicenceTexts(works: LicensedWork[]) {
  const licences = new Set(works.flatMap((work) => work.licence.replace(/[()]/g, '').split(/ (?:AND|OR) /)));
  return [...licences].sort().map((licence) => {
    const texts = works
      .filter((work) => work.licence === licence && work.text)
      .map((work) => formatLicenceText(work.text));
    const countCopies = (text: string) => texts.filter((otherText) => otherText === text).length;
    const [text] = [...texts].sort((left, right) => countCopies(right) - countCopies(left));
    if (!text) throw new Error(`No shipped package holds the text of licence "${licence}"`);
    return { licence, text };
  });
}

const omitText = ({ name, licence, copyright }: LicensedWork) => ({ name, licence, copyright });

const packagesByName = new Map(
  listShippedPackageDirectories()
    .map(readPackage)
    .map((work) => [work.name, work]),
);
const packages = [...packagesByName.values()].sort((left, right) =>
  left.name.localeCompare(right.name, 'en'),
);
const fonts = [
  ...Object.entries(FONT_LICENCE_PATHS).map(([name, licencePath]) => readFont(name, licencePath)),
  ICON_FONT,
];
const licences = {
  fonts: fonts.map(omitText),
  data: DATA_CREDITS,
  texts: collectLicenceTexts([...packages, ...fonts]),
  packages: packages.map(omitText),
};

writeFileSync(OUTPUT_PATH, `${JSON.stringify(licences, null, 2)}\n`);
console.log(`Wrote ${packages.length} packages to ${OUTPUT_PATH}`);
