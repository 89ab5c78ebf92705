import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT } from './projectRoot';

const BUNDLE_DIRECTORY = path.join(PROJECT_ROOT, 'build/bundles');
const FONT_LICENSE_DIRECTORY = path.join(PROJECT_ROOT, 'assets/licenses');
const OUTPUT_PATH = path.join(PROJECT_ROOT, 'src/screens/about/licenseNotices.json');
const PACKAGE_DIRECTORY_PATTERN = /^.*[\\/]node_modules[\\/](@[^\\/]+[\\/])?[^\\/]+/;
const LICENSE_FILE_PATTERN = /^(licen[cs]e|notice)/i;

type LicenseNotice = { name: string; licenseId: string; text: string };

/** Joins the lines of each paragraph, because a phone is narrower than the file's 80 columns. */
function readLicenseText(filePath: string): string {
  const paragraphs = readFileSync(filePath, 'utf8')
    .replace(/^[-=]{4,}\s*$/gm, '')
    .trim()
    .split(/\n\s*\n/);
  return paragraphs.map(paragraph => paragraph.trim().replace(/\s+/g, ' ')).join('\n\n');
}

function readFontNotice(fileName: string): LicenseNotice {
  const text = readLicenseText(path.join(FONT_LICENSE_DIRECTORY, fileName));
  return { name: path.basename(fileName, '-OFL.txt'), licenseId: 'OFL-1.1', text };
}

function listBundledPackageDirectories(): string[] {
  const sourcePaths = readdirSync(BUNDLE_DIRECTORY)
    .filter(fileName => fileName.endsWith('.js.map'))
    .flatMap<string>(
      fileName => JSON.parse(readFileSync(path.join(BUNDLE_DIRECTORY, fileName), 'utf8')).sources,
    );
  const directories = sourcePaths.flatMap(
    sourcePath => PACKAGE_DIRECTORY_PATTERN.exec(sourcePath)?.[0] ?? [],
  );
  return [...new Set(directories)];
}

/** A package without a licence file gets the address of its licence's standard text. */
function readPackageNotice(directory: string): LicenseNotice {
  const { name, license } = JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
  const texts = readdirSync(directory)
    .filter(fileName => LICENSE_FILE_PATTERN.test(fileName))
    .map(fileName => readLicenseText(path.join(directory, fileName)));
  return {
    name,
    licenseId: license,
    text: texts.join('\n\n') || `https://spdx.org/licenses/${license}`,
  };
}

const fontNotices = readdirSync(FONT_LICENSE_DIRECTORY).map(readFontNotice);
const packageNotices = listBundledPackageDirectories()
  .map(readPackageNotice)
  .sort((first, second) => first.name.localeCompare(second.name, 'en'))
  .filter((notice, index, notices) => notice.name !== notices[index - 1]?.name);

writeFileSync(OUTPUT_PATH, `${JSON.stringify([...fontNotices, ...packageNotices], null, 2)}\n`);
console.log(`${fontNotices.length} fonts and ${packageNotices.length} packages in ${OUTPUT_PATH}`);
