// Renders the app icons from assets/logo.svg. Usage: npx tsx dev/scripts/renderIcons.mts
import sharp from 'sharp';

const LOGO_PATH = 'assets/logo.svg';

const BACKGROUND_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">
  <linearGradient id="fill" x1="0" y1="1" x2="1" y2="0">
    <stop stop-color="#4338CA"/><stop offset=".55" stop-color="#7434DB"/><stop offset="1" stop-color="#D6338F"/>
  </linearGradient>
  <rect width="1024" height="1024" fill="url(#fill)"/>
</svg>`;

// Android masks an adaptive icon to the central 61% of its size.
const SAFE_ZONE_MARGIN = 192;

await sharp(Buffer.from(BACKGROUND_SVG))
  .composite([{ input: LOGO_PATH }])
  .removeAlpha()
  .toFile('assets/icon.png');
await sharp('assets/icon.png').resize(96).toFile('assets/favicon.png');
await sharp(LOGO_PATH).resize(384).toFile('assets/logo.png');
await sharp(LOGO_PATH).resize(96).toFile('assets/notification-icon.png');
await sharp(LOGO_PATH)
  .resize(1024 - 2 * SAFE_ZONE_MARGIN)
  .extend({
    top: SAFE_ZONE_MARGIN,
    right: SAFE_ZONE_MARGIN,
    bottom: SAFE_ZONE_MARGIN,
    left: SAFE_ZONE_MARGIN,
    background: '#FFFFFF00',
  })
  .toFile('assets/adaptive-icon.png');
