import { readdirSync } from 'node:fs';
import path from 'node:path';

export const BUNDLE_URL = '/dev/preview/browser/main.bundle?platform=web&dev=false&minify=false';

const FONT_DIRECTORY = path.resolve(__dirname, '../../../assets/fonts');
const ICON_PACKAGE_DIRECTORY = path.dirname(
  require.resolve('@react-native-vector-icons/material-design-icons/package.json'),
);

/** Each font's family is its file name, as on Android. */
export const FONT_PATHS = [
  ...readdirSync(FONT_DIRECTORY).map(fileName => path.join(FONT_DIRECTORY, fileName)),
  path.join(ICON_PACKAGE_DIRECTORY, 'fonts/MaterialDesignIcons.ttf'),
];

const FONT_FACES = FONT_PATHS.map(fontPath => path.parse(fontPath)).map(
  ({ name, base }) => `@font-face { font-family: '${name}'; src: url('/fonts/${base}'); }`,
);

export const PAGE_HTML = `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Doodh Bahi</title>
    <link rel="icon" href="/logo.svg" />
    <link rel="stylesheet" href="/preview.css" />
    <style>${FONT_FACES.join('\n')}</style>
  </head>
  <body>
    <div id="root"><p class="bundling">Building the preview…</p></div>
    <script src="${BUNDLE_URL}"></script>
  </body>
</html>`;
