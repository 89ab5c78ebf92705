import path from 'node:path';

import { PROJECT_ROOT } from './projectRoot';

export type SourceMap = { sources: string[]; sourcesContent: (string | null)[] };

const FORBIDDEN_DIRECTORIES = ['dev', 'server', 'bench', 'e2e'];

const MISSING_API_PATTERN =
  /\.toSorted\(|(Object|Map)\.groupBy\(|\bstructuredClone\(|AbortSignal\.timeout\(|\.randomUUID\(|new Worker\(|new Intl\.(Segmenter|RelativeTimeFormat|ListFormat|DisplayNames)/;

/** Packages that mention an API that Hermes lacks, with the reason why it is never called. */
const REVIEWED_PACKAGES: Record<string, string> = {
  fflate: 'only its asynchronous functions start a Worker',
  i18next: 'no translation uses the list or relative time format',
  'react-hook-form': 'it checks for crypto.randomUUID first',
  'react-native': 'it imports its own structuredClone',
  uuid: 'only version 4 calls crypto.randomUUID',
  valibot: 'no schema counts graphemes or words',
};

export function assertReleaseSources({ sources }: SourceMap): void {
  const forbiddenSources = sources.filter(source => {
    const [topDirectory] = path.relative(PROJECT_ROOT, source).split(path.sep);
    return FORBIDDEN_DIRECTORIES.includes(topDirectory);
  });
  if (forbiddenSources.length > 0) {
    throw new Error(`the release bundle includes ${forbiddenSources.join(', ')}`);
  }
}

function isReviewedSource(source: string): boolean {
  return Object.keys(REVIEWED_PACKAGES).some(packageName =>
    source.includes(path.join('node_modules', packageName, path.sep)),
  );
}

export function assertHermesSupport({ sources, sourcesContent }: SourceMap): void {
  const unsupportedCalls = sources.flatMap((source, sourceIndex) => {
    const match = MISSING_API_PATTERN.exec(sourcesContent[sourceIndex] ?? '');
    return match && !isReviewedSource(source) ? [`${match[0]} in ${source}`] : [];
  });
  if (unsupportedCalls.length > 0) {
    throw new Error(`the bundle calls APIs that Hermes lacks:\n${unsupportedCalls.join('\n')}`);
  }
}
