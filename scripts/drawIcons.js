/** Draws the icon and splash images in assets/. */
const { chromium } = require('@playwright/test');

const { launchOptions } = require('./browser');

const SIZE = 1024;
const TILE_COLORS = ['#E2524F', '#3E8BE0', '#F2A93B', '#9AA1AD'];
const TICK = 'M13 25 l8 8 l15 -17';

/** Four tiles in a 100-unit square, the first one ticked. */
function mark({ share, ground, ink }) {
  const tiles = TILE_COLORS.map(
    (color, index) =>
      `<rect x="${(index % 2) * 53}" y="${Math.floor(index / 2) * 53}" width="47" height="47" rx="12" fill="${ink ?? color}"/>`
  );
  const side = 100 / share;
  const corner = (100 - side) / 2;
  const tick = (stroke) =>
    `<path d="${TICK}" transform="translate(-1 -1)" fill="none" stroke="${stroke}" stroke-width="5.5" stroke-linecap="round" stroke-linejoin="round"/>`;
  return `<svg width="${SIZE}" height="${SIZE}" viewBox="${corner} ${corner} ${side} ${side}" style="display:block;background:${ground ?? 'none'}">
    <mask id="cut"><rect width="100" height="100" fill="white"/>${tick('black')}</mask>
    <g mask="url(#cut)">${tiles.join('')}</g>${ink ? '' : tick('white')}
  </svg>`;
}

// Android crops an adaptive icon to a circle of about 61% of its width.
const IMAGES = {
  icon: { share: 0.64, ground: '#FFFFFF' },
  'icon-foreground': { share: 0.44 },
  'icon-mono': { share: 0.44, ink: '#FFFFFF' },
  'icon-notification': { share: 0.84, ink: '#FFFFFF' },
  splash: { share: 0.9 },
};

async function draw() {
  const browser = await chromium.launch(launchOptions());
  const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
  for (const [name, design] of Object.entries(IMAGES)) {
    await page.setContent(`<body style="margin:0">${mark(design)}</body>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

draw();
