import { printReport } from './support/printing';
import { expect, test } from './support/test';

const MONTHS = { '01': 'January', '06': 'June', '07': 'July', '08': 'August', '09': 'September' };
const pasture = (date, until) => ({ location: 'Lower meadow', date, until });
const yard = (date, until, reason?) => ({ location: 'Yard', date, until, reason });

// Each is entered through the screens. `months` holds what must show, the current month first.
const EXAMPLES = [
  {
    name: 'rain days in the yard',
    today: '2027-06-30',
    log: [pasture('2027-06-01', '2027-06-22'), yard('2027-06-23', '2027-06-30', 'Heavy rain')],
    months: [['06', 22, 18, 'Met', '26 less 8 yard days for heavy rain']],
  },
  {
    name: 'yard days with no reason',
    today: '2027-06-30',
    log: [pasture('2027-06-01', '2027-06-22'), yard('2027-06-23', '2027-06-30')],
    months: [['06', 22, 26, 'Missed']],
  },
  {
    name: 'rain in the middle of the month',
    today: '2027-07-20',
    log: [pasture('2027-07-01', '2027-07-14'), yard('2027-07-15', '2027-07-18', 'Heavy rain')],
    months: [['07', 14, 22, 'On track', '26 less 4 yard days for heavy rain']],
  },
  {
    name: 'a vet’s order',
    today: '2027-07-31',
    exempt: { reason: "Vet's or official order", first: '2027-07-10', last: '2027-07-16' },
    log: [pasture('2027-07-01', '2027-07-31')],
    months: [['07', 24, 21, 'Met', '26 pro rata: 7 of 31 days exempt']],
  },
  {
    name: 'sheep bought in September',
    today: '2027-09-30',
    species: 'Sheep',
    since: '2027-09-18',
    log: [pasture('2027-09-18', '2027-09-30')],
    months: [
      ['09', 13, 12, 'Met', '26 pro rata: 13 of 30 days on the farm'],
      ['08', 0, null, 'Not on the farm'],
    ],
  },
  {
    name: 'goats sold in August',
    today: '2027-09-20',
    species: 'Goats',
    log: [pasture('2027-07-06', '2027-08-11')],
    lastDay: '2027-08-12',
    months: [
      ['08', 11, 11, 'Met', '26 pro rata: 12 of 31 days on the farm'],
      ['07', 26, 26, 'Met'],
    ],
  },
  {
    name: 'animals that came today',
    today: '2027-01-18',
    since: '2027-01-18',
    daysLeft: 14,
    months: [['01', 0, 6, 'On track', '13 pro rata: 14 of 31 days on the farm']],
  },
  {
    name: 'hens in the yard all July',
    today: '2027-07-31',
    species: 'Poultry',
    log: [yard('2027-07-01', '2027-07-31')],
    months: [['07', 0, 31, 'Missed']],
  },
  {
    name: 'hens in the snow',
    today: '2027-01-31',
    species: 'Poultry',
    exempt: { reason: 'Weather', first: '2027-01-29', last: '2027-01-31', note: 'Snow' },
    log: [yard('2027-01-01', '2027-01-28')],
    months: [['01', 28, 28, 'Met', '31 pro rata: 3 of 31 days exempt']],
  },
  {
    name: 'pigs out daily',
    today: '2027-07-20',
    species: 'Pigs',
    log: [yard('2027-07-01', '2027-07-19')],
    months: [['07', 19, 31, 'On track']],
  },
];

for (const { name, today, species = 'Cattle', since, exempt, log = [], lastDay, daysLeft = '', months } of EXAMPLES) {
  test(`${name}: the card, the chart, the Timeline and the PDF agree`, async ({ farmer }) => {
    await farmer.open(today, { categories: [] }, { premium: true });
    await farmer.tap('Add your first animal category');
    await farmer.choose(species);
    if (since) await farmer.field('On the farm since').fill(since);
    await farmer.saveCategory('Herd');
    await farmer.card('Herd').waitFor();
    if (exempt) {
      await farmer.tab('Log an outing');
      await farmer.tap('Add exemption');
      await farmer.saveExemption(exempt);
      await farmer.card('Herd').waitFor();
    }
    for (const entry of log) await farmer.log(entry);
    if (lastDay) {
      await farmer.tab('Categories and locations');
      await farmer.archive('Herd', lastDay);
      await farmer.tab('Dashboard');
    } else {
      const [[, achieved, required, status, why = '']] = months;
      await farmer.seesCard('Herd', `${achieved} of ${required} days, ${status}, ${daysLeft}`);
      await expect(farmer.card('Herd')).toContainText(why);
    }

    for (const [month, achieved, required, status] of months) {
      const verdict = required === null ? status : `${achieved} of ${required} days, ${status}`;
      await expect(farmer.role('img', new RegExp(`^Herd\\..*${MONTHS[month]}: ${verdict}`))).toBeVisible();
    }
    await farmer.tap(/^Reports/);
    const printed = (await printReport(farmer)).pages.join(' ').replace(/\s+/g, ' ');
    for (const [month, achieved, required, status, why = ''] of months) {
      expect(printed).toMatch(
        new RegExp(`${MONTHS[month]} 2027[^/]*?${achieved}[ /]${required ?? '(– )?'} ?${status}`),
      );
      expect(printed).toContain(why);
      await farmer.page.goto(`${farmer.url}/timeline?month=2027-${month}`);
      await expect(farmer.role('main')).toContainText(`${required === null ? '' : `${achieved}/${required}`}${status}`);
      await expect(farmer.role('main')).toContainText(why);
    }
  });
}
