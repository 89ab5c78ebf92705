// Gradle and Xcode run this before a release build.
const { apiUrl } = require('../app.json');

if (!apiUrl.startsWith('https://') || apiUrl.endsWith('/') || !URL.canParse(apiUrl)) {
  console.error(
    `error: apiUrl in app.json must be an https:// address without a trailing slash, not "${apiUrl}"`,
  );
  process.exit(1);
}
