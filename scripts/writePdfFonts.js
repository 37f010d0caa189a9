// Writes the PDF's fonts as a JSON module. Metro, Vite and Jest all load that
// alike, and a release bundle holds it with no native asset to look up.
const fs = require('fs');
const path = require('path');

const FONT_PACKAGE = '@expo-google-fonts/ibm-plex-sans';
const OUTPUT_PATH = path.join(__dirname, '../src/Pdf/Fonts.generated.json');

const readPackageFile = (filePath, encoding) =>
  fs.readFileSync(require.resolve(`${FONT_PACKAGE}/${filePath}`), encoding);

fs.mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
fs.writeFileSync(
  OUTPUT_PATH,
  JSON.stringify({
    // The license must accompany each copy of the fonts.
    license: readPackageFile('LICENSE_FONT', 'utf8'),
    regular: readPackageFile('400Regular/IBMPlexSans_400Regular.ttf', 'base64'),
    bold: readPackageFile('700Bold/IBMPlexSans_700Bold.ttf', 'base64'),
  }),
);
