import { screen, waitFor } from '@testing-library/react-native';

import { createPremiumApi } from '../../../test/premium';
import {
  BASE_PERIODS,
  launchApp,
  pressControl,
  type DeviceOptions,
} from '../../../test/TestDevice';

const CREATE_LABEL = 'Create and share PDF';
const FAILURE_MESSAGE = /The PDF couldn’t be created/;

async function openReport(options?: DeviceOptions) {
  const fileSharer = {
    shareTextFile: jest.fn(),
    sharePdf: jest.fn(),
    deleteTemporaryFiles: jest.fn(),
  };
  const device = await launchApp({ api: createPremiumApi(), services: { fileSharer }, ...options });
  await device.openScreen('DoctorReport');
  return { device, fileSharer };
}

it('limits the preview to the selected range', async () => {
  await openReport({ periods: [['2026-08-04', '2026-08-08'], ...BASE_PERIODS] });
  await screen.findByText('4 Aug 2026');

  await pressControl('3 cycles', 'radio');

  expect(screen.queryByText('4 Aug 2026')).not.toBeOnTheScreen();
});

it('states that fewer cycles are logged than requested', async () => {
  await openReport();

  expect(
    await screen.findByText('This covers the 3 cycles you’ve logged so far.'),
  ).toBeOnTheScreen();
});

it('offers no PDF without a cycle', async () => {
  await openReport({ periods: [] });
  await screen.findByText('Nothing to report yet');

  expect(screen.queryByRole('button', { name: /PDF/ })).not.toBeOnTheScreen();
});

it('shares a PDF with a dated name on the region’s paper', async () => {
  const { fileSharer } = await openReport();

  await pressControl(CREATE_LABEL);

  await waitFor(() =>
    expect(fileSharer.sharePdf).toHaveBeenCalledWith({
      fileName: 'Tidelle-cycle-report-2026-11-10.pdf',
      html: expect.stringContaining('2 Oct 2026'),
      paperSize: { width: 595, height: 842 },
    }),
  );
});

it('shares the PDF offline', async () => {
  const { device, fileSharer } = await openReport();
  await screen.findByText(CREATE_LABEL);
  await device.setOnline(false);

  await pressControl(CREATE_LABEL);

  await waitFor(() => expect(fileSharer.sharePdf).toHaveBeenCalled());
});

it('opens the Paywall instead of printing for a free account', async () => {
  const api = createPremiumApi({ status: 'free', planId: undefined, premiumUntil: undefined });
  const { fileSharer } = await openReport({ api });

  await pressControl('Create PDF with Premium');

  expect(await screen.findByText('Take your history to your doctor')).toBeOnTheScreen();
  expect(fileSharer.sharePdf).not.toHaveBeenCalled();
});

it('shows a print failure until a retry succeeds', async () => {
  const { fileSharer } = await openReport();
  fileSharer.sharePdf.mockRejectedValueOnce(new Error('print failed'));
  await pressControl(CREATE_LABEL);
  await screen.findByText(FAILURE_MESSAGE);

  await pressControl(CREATE_LABEL);

  await waitFor(() => expect(screen.queryByText(FAILURE_MESSAGE)).not.toBeOnTheScreen());
});
