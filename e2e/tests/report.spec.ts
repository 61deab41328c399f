import { readFile } from 'node:fs/promises';
import { createCustomSymptom, MAX_CUSTOM_SYMPTOM_LENGTH, type Mood } from '@tidelle/core';
import { extractText } from 'unpdf';

import {
  createAccount,
  createAccountWithPeriods,
  getDate,
  pushRecord,
  type TestAccount,
} from '../support/accounts';
import type { Device } from '../support/Device';
import { expect, test } from '../support/fixtures';

const DISCLAIMER = 'For wellbeing only. Not a diagnosis, medical care or contraception.';
/** Makes Chromium print WebKit's 1.25 CSS pixels per point instead of 96 per 72. */
const WEBKIT_PRINT_SCALE = 96 / 72 / 1.25;

/** Generates the report in the app, prints its HTML to a PDF and returns the text of each page. */
async function printReport(device: Device, cycleCount: number, scale = 1): Promise<string[]> {
  await device.tapControl('Insights');
  await device.tapControl('Doctor report');
  await device.tapControl(`${cycleCount} cycles`, 'radio');
  const [download] = await Promise.all([
    device.page.waitForEvent('download'),
    device.tapControl('Create and share PDF'),
  ]);

  const printPage = await device.page.context().newPage();
  await printPage.setContent(await readFile(await download.path(), 'utf8'));
  const path = test.info().outputPath('report.pdf');
  const pdf = await printPage.pdf({ path, scale, preferCSSPageSize: true });
  return (await extractText(new Uint8Array(pdf))).text;
}

function pushDayEntry(account: TestAccount, dayOffset: number, mood: Mood, symptoms: string[]) {
  const date = getDate(dayOffset);
  return pushRecord(account, 'dayEntry', date, {
    date,
    flow: 'spotting',
    mood,
    symptoms,
    note: null,
  });
}

function formatStartDate(dayOffset: number): string {
  return new Date(getDate(dayOffset)).toLocaleDateString('en-US', {
    dateStyle: 'medium',
    timeZone: 'UTC',
  });
}

test('acceptance 9: the PDF of a premium user with 6 cycles lists 6 cycles and the disclaimer', async ({
  openDevice,
}) => {
  const startOffsets = [-155, -127, -96, -69, -39, -10];
  const account = await createAccountWithPeriods(startOffsets, {}, { isPremium: true });
  const device = await openDevice(account, { locale: 'en-US' });

  const text = (await printReport(device, 6)).join('\n');

  expect(text.match(/^\w{3} \d+, \d{4} .+ 5 days$/gm)).toEqual([
    `${formatStartDate(-10)} In progress 5 days`,
    `${formatStartDate(-39)} 29 days 5 days`,
    `${formatStartDate(-69)} 30 days 5 days`,
    `${formatStartDate(-96)} 27 days 5 days`,
    `${formatStartDate(-127)} 31 days 5 days`,
    `${formatStartDate(-155)} 28 days 5 days`,
  ]);
  expect(text).toContain(DISCLAIMER);
});

test('a usual 12-cycle report prints on two A4 pages', async ({ openDevice }) => {
  const device = await openDevice(await createAccount({ isPremium: true, cycleCount: 14 }));

  const pages = await printReport(device, 12);

  expect(pages).toEqual([
    expect.stringContaining('Page 1 of 2'),
    expect.stringContaining('Page 2 of 2'),
  ]);
});

test('every page of a full report has the disclaimer on Letter at WebKit’s print scale', async ({
  openDevice,
}) => {
  const startOffsets = [-900, ...Array.from({ length: 10 }, (_value, index) => -10 - 29 * index)];
  const account = await createAccountWithPeriods(
    startOffsets,
    {},
    { isPremium: true, displayName: 'W'.repeat(30) },
  );
  const startDate = getDate(-930);
  await pushRecord(account, 'cycle', startDate, {
    startDate,
    endDate: null,
    excluded: true,
    lengthConfirmed: false,
    loggedOn: startDate,
  });
  const symptoms = Array.from({ length: 42 }, (_value, index) =>
    createCustomSymptom(`${index} `.padEnd(MAX_CUSTOM_SYMPTOM_LENGTH, 'Wide ')),
  );
  await pushDayEntry(account, -1, 'sad', symptoms);
  await pushDayEntry(account, -20, 'calm', []);
  await pushDayEntry(account, -21, 'happy', []);
  const device = await openDevice(account, { locale: 'en-US' });

  const pages = await printReport(device, 12, WEBKIT_PRINT_SCALE);

  expect(pages).toEqual(Array(3).fill(expect.stringContaining(DISCLAIMER)));
});
