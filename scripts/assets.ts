// Draws the app's icons and cuts its fonts down to the glyphs in use. Run `npm run assets` after changing a list here.
import { copyFile, readFile, writeFile } from 'node:fs/promises';

import { chromium } from '@playwright/test';
import subsetFont from 'subset-font';

import { COLOURS } from '@/constants/theme';

import { launchOptions } from './chromium.mjs';

const ICONS = `alert-outline bird calendar-blank-outline calendar-month calendar-month-outline
  chart-bar check chevron-down chevron-left chevron-right circle-outline clock-outline close cloud-off-outline cloud-sync-outline cog
  cog-outline cow fence file-document-outline grass home home-outline horse image-filter-hdr infinity information-outline
  map-marker-outline palette-outline paw pig plus sheep star-outline trash-can-outline tray-arrow-down tray-arrow-up
  trending-up barn calendar-check-outline checkbox-marked checkbox-blank-outline minus weather-pouring call-merge`.split(
  /\s+/,
);

const LATIN = [
  [0x20, 0x7e],
  [0xa0, 0x17f],
  [0x2013, 0x203a],
].flatMap(([first, last]) => Array.from({ length: last - first + 1 }, (_, offset) => first + offset));

const VECTOR_ICONS = 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons';
const POPPINS = 'node_modules/@expo-google-fonts/poppins';

async function cutFonts(): Promise<void> {
  const all = JSON.parse(await readFile(`${VECTOR_ICONS}/glyphmaps/MaterialCommunityIcons.json`, 'utf8')) as Record<
    string,
    number
  >;
  const glyphs = Object.fromEntries(ICONS.sort().map((name) => [name, all[name]]));
  const iconFont = await readFile(`${VECTOR_ICONS}/Fonts/MaterialCommunityIcons.ttf`);
  await writeFile('assets/fonts/icons.json', `${JSON.stringify(glyphs, null, 2)}\n`);
  await writeFile(
    'assets/fonts/icons.ttf',
    await subsetFont(iconFont, String.fromCodePoint(...Object.values(glyphs)), { targetFormat: 'truetype' }),
  );
  for (const face of ['400Regular', '500Medium', '600SemiBold']) {
    const font = await readFile(`${POPPINS}/${face}/Poppins_${face}.ttf`);
    await writeFile(
      `assets/fonts/poppins-${parseInt(face)}.woff2`,
      await subsetFont(font, String.fromCodePoint(...LATIN), { targetFormat: 'woff2' }),
    );
  }
  await copyFile(`${POPPINS}/LICENSE_FONT`, 'assets/fonts/poppins-licence.txt');
}

/** A cow bell with a tick on it. */
function bell(ink: string, ground: string, { scale = 1, corner = 0 } = {}): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
  <mask id="tick"><rect width="100" height="100" fill="#fff"/><path d="M41 52l7 7 12-14" fill="none" stroke="#000" stroke-width="5" stroke-linecap="round" stroke-linejoin="round"/></mask>
  <rect width="100" height="100" rx="${corner}" fill="${ground}"/>
  <g transform="translate(50 50) scale(${scale}) translate(-50 -50)" fill="${ink}">
    <path d="M42 32v-7a4 4 0 0 1 4-4h8a4 4 0 0 1 4 4v7" fill="none" stroke="${ink}" stroke-width="4"/>
    <path mask="url(#tick)" d="M40 31h20q6 0 7 6l6 30q1 4-3 4H30q-4 0-3-4l6-30q1-6 7-6z"/>
    <path d="M44 74h12a6 6 0 0 1-12 0z"/>
  </g>
</svg>
`;
}

async function drawIcons(): Promise<void> {
  const { ink, page: paper } = COLOURS.light;
  await writeFile('public/icon.svg', bell(paper, ink, { scale: 1.15, corner: 22 }));
  const pictures: [string, number, string][] = [
    ['assets/images/icon.png', 1024, bell(paper, ink, { scale: 1.1 })],
    ['assets/images/mark-light.png', 1024, bell(paper, 'none', { scale: 0.8 })],
    ['assets/images/mark-dark.png', 1024, bell(ink, 'none', { scale: 0.8 })],
    ['assets/images/notification.png', 96, bell(paper, 'none', { scale: 1.5 })],
    ['public/icon-192.png', 192, bell(paper, ink)],
    ['public/icon-512.png', 512, bell(paper, ink)],
  ];
  const browser = await chromium.launch(launchOptions);
  for (const [path, size, svg] of pictures) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<style>body{margin:0}svg{display:block}</style>${svg}`);
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

void cutFonts().then(drawIcons);
