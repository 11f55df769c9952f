import { extractText } from 'unpdf';

import { category, COWS, entry, everyDay, exemption, FARM, IN_YARD } from '@/src/testing/fixtures';
import { generatedFarm } from '@/src/testing/generatedFarm';

import { gridRows, printReport } from './support/printing';
import { sixGroups } from './support/sixGroups';
import { expect, test } from './support/test';

const REPORTS = { premium: true, path: '/reports' };
const count = (text, pattern) => text.match(pattern)?.length ?? 0;

test('the last twelve months of five categories fit on eight pages, each of which names farm and category', async ({
  farmer,
}) => {
  const records = generatedFarm({ seed: 5, categories: 5, entries: 2400, exemptions: 10, today: '2027-07-20' });
  await farmer.open('2027-07-20', records, REPORTS);
  await expect(farmer.role('radio', 'Last 12 months')).toBeChecked();
  await farmer.sees('July 2026 – July 2027');
  const { pages, size } = await printReport(farmer);
  expect(size).toEqual([595, 842]);
  expect(pages.length).toBeLessThanOrEqual(8);
  expect(gridRows(pages)).toHaveLength(5 * 13);
  for (const page of pages)
    expect(records.categories.some(({ name }) => page.includes(`${records.farm.name} · ${name}`))).toBe(true);
});

test('preview and PDF show the same grid, exemptions and joined log', async ({ farmer }) => {
  const entries = [
    ...['01', '03', '05', '06', '07'].map((day) => entry(`2027-06-${day}`, IN_YARD)),
    entry('2027-06-08', { ...IN_YARD, note: 'Hoof trimmer\nfrom Chur' }),
    entry('2027-06-09', { ...IN_YARD, reason: 'heavy_rain' }),
    ...everyDay('2027-06-13', '2027-06-30'),
  ];
  const exemptions = [{ ...exemption('order', '2027-06-10', '2027-06-12'), note: 'Foot rot' }];
  await farmer.open('2027-07-20', { farm: { ...FARM, number: '3542/1/17' }, entries, exemptions }, REPORTS);
  const { pages } = await printReport(farmer);
  const june = gridRows(pages).find(({ month }) => month === 'June 2027');
  expect(june).toMatchObject({ letters: `Y·Y·YYYYRXXX${'P'.repeat(18)}`, result: '18 23 Missed' });
  const preview = await farmer.role('main').innerText();
  expect(preview.replace(/\s/g, '')).toContain(june.letters);
  expect(preview).toContain('18/23');
  for (const line of [
    'Farm number 3542/1/17',
    '10.06.2027 – 12.06.2027 · Foot rot',
    '1, 3, 5–7 June · Yard',
    '8 June · Yard · Hoof trimmer\nfrom Chur',
    '13–30 June · Lower meadow',
  ])
    for (const text of [preview, pages.join('\n')]) expect(text.replace(/ /g, '')).toContain(line.replace(/ /g, ''));
});

test('a period is the last one begun, and Back leads to where Reports was opened', async ({ farmer }) => {
  await farmer.open('2027-07-20', {}, { premium: true });
  await farmer.tap(/^Reports/);
  await farmer.choose('Winter');
  await farmer.sees('Winter 2026/27');
  await farmer.tap('Back');
  await farmer.seesScreen('Sonnenhof');
  await farmer.tab('Settings');
  await farmer.tap(/^Reports/);
  await farmer.tap('Back');
  await farmer.seesScreen('Settings');
});

test('nine categories, a full year and the longest notes print whole, with no grid cut and no blank page', async ({
  farmer,
}) => {
  const categories = Array.from({ length: 9 }, (_, index) => category(`c${index}`, `Herd ${index}`));
  const note = (id) => `[${id} ${'Lorem ipsum\ndolor '.repeat(20)}`.padEnd(495, 'W') + ' end]';
  const entries = categories.flatMap(({ id }) =>
    everyDay('2026-01-01', '2026-12-31', { categoryId: id }).map((one, day) => ({
      ...one,
      note: day % 40 ? null : note(id),
    })),
  );
  await farmer.open('2027-01-06', { categories, entries }, REPORTS);
  await farmer.choose('Full year');
  await farmer.tap('Previous year');
  await farmer.sees('January 2026');
  const { pages } = await printReport(farmer);
  for (const page of pages) {
    expect(page).toMatch(/Sonnenhof · Herd \d/);
    expect(count(page, /\[c/g)).toBe(count(page, /end\]/g));
    expect(count(page, /January 2026/g)).toBe(count(page, /December 2026/g));
  }
  const squeezed = (text) => text.replace(/\s/g, '');
  for (const { id } of categories) expect(squeezed(pages.join('')).split(squeezed(note(id)))).toHaveLength(11);
});

test('names and notes stay text in the PDF and its file name', async ({ farmer }) => {
  const markup = '<img src=x onerror=alert(1)>';
  const records = {
    farm: { ...FARM, name: '../Hof </title><b>Süd' },
    categories: [{ ...COWS, name: markup }],
    entries: [entry('2027-07-01', { note: '</table>&amp;' })],
  };
  await farmer.open('2027-07-20', records, REPORTS);
  const { name, pages } = await printReport(farmer);
  expect(name).toBe('Outing-journal-Hof-title-b-Süd-July-2026-July-2027');
  for (const text of ['../Hof </title><b>Süd', markup, '</table>&amp;']) expect(pages.join()).toContain(text);
});

test('goats sold in December are in the winter’s report, with their two Missed months', async ({ farmer }) => {
  const entries = everyDay('2026-10-01', '2026-10-31', { categoryId: 'goats' });
  await farmer.open(
    '2027-02-10',
    { categories: [COWS, category('goats', 'Goats')], entries },
    { premium: true, path: '/categories' },
  );
  await farmer.archive('Goats', '2026-12-20');
  await farmer.tab('Settings');
  await farmer.tap(/^Reports/);
  await farmer.choose('Winter');
  await expect(farmer.role('checkbox', /^Goats/)).toBeChecked();
  const results = gridRows((await printReport(farmer)).pages).map(({ result }) => result.replace(/^\S+ \S+ /, ''));
  expect(results.slice(-6, -3)).toEqual(['Missed', 'Missed', 'Not on the farm']);
});

test('days before the journal are blank, and a direction mark in a name reverses nothing else', async ({ farmer }) => {
  const categories = [{ ...COWS, createdAt: '2027-07-10T06:00:00.000Z' }];
  const records = {
    farm: { ...FARM, name: 'Hof \u202eabc' },
    categories,
    entries: everyDay('2027-07-10', '2027-07-18'),
  };
  await farmer.open('2027-07-20', records, REPORTS);
  const { pages } = await printReport(farmer);
  expect(
    gridRows(pages)
      .map(({ letters }) => letters)
      .join(''),
  ).toMatch(/^P{9}·{1,2}$/);
  expect(pages[0]).toContain('Journal kept since 10.07.2027');
  expect(pages[0]).toMatch(/Hof .*· Dairy cows/);
});

test('the season chart names the months that it compares', async ({ farmer }) => {
  const categories = [{ ...COWS, createdAt: '2026-07-01T06:00:00.000Z' }];
  await farmer.open('2027-07-20', { categories, entries: everyDay('2026-07-01', '2027-07-19') }, { premium: true });
  await farmer.sees(/^July: 19 days so far/);
});

test('the browser’s own Print has the Timeline’s whole month and its statuses, and no tab bar', async ({ farmer }) => {
  await farmer.page.setViewportSize({ width: 1280, height: 800 });
  await farmer.open('2027-07-20', sixGroups('2027-07-19'), { premium: true, path: '/timeline' });
  await expect(farmer.cell('Horses', '19.07')).toBeVisible();
  const { text } = await extractText(new Uint8Array(await farmer.page.pdf({ format: 'A4' })), { mergePages: true });
  expect([count(text, /On track/g), /\b31\b/.test(text), text.includes('Settings')]).toEqual([6, true, false]);
});
