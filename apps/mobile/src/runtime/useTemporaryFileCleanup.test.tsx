import { act, screen } from '@testing-library/react-native';

import { launchApp } from '../../test/TestDevice';

async function launchWithFileSharer(deleteTemporaryFiles = jest.fn()) {
  const fileSharer = { shareTextFile: jest.fn(), sharePdf: jest.fn(), deleteTemporaryFiles };
  const device = await launchApp({ services: { fileSharer } });
  return { device, deleteTemporaryFiles };
}

it('deletes temporary files at launch', async () => {
  const { deleteTemporaryFiles } = await launchWithFileSharer();

  expect(deleteTemporaryFiles).toHaveBeenCalledTimes(1);
});

it('deletes temporary files at sign-out', async () => {
  const { device, deleteTemporaryFiles } = await launchWithFileSharer();
  deleteTemporaryFiles.mockClear();

  await act(() => device.runtime.session.eraseLocalData());

  expect(deleteTemporaryFiles).toHaveBeenCalled();
});

describe('a failed deletion', () => {
  const error = new Error('delete failed');
  const failDeletion = jest.fn(() => {
    throw error;
  });

  beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
  afterEach(() => jest.mocked(console.warn).mockRestore());

  it('does not block the launch', async () => {
    await launchWithFileSharer(failDeletion);

    expect(await screen.findByText('Period in 21 days')).toBeOnTheScreen();
  });

  it('is logged', async () => {
    await launchWithFileSharer(failDeletion);

    expect(jest.mocked(console.warn).mock.calls).toEqual([['deleteTemporaryFiles failed', error]]);
  });
});
