import { Device } from './Device';

/** Creates a link on the Share cycle screen and returns its URL. The sheet stays open. */
export async function createLink(device: Device, label: string): Promise<string> {
  await device.tapControl('Create a link');
  await device.fillField('Who is it for?', label);
  await device.tapControl('Create link');
  return device.getText(/\/v\/\w{21}$/).innerText();
}

export async function closeSheet(device: Device): Promise<void> {
  await device.tapControl('Close');
  await device.page.getByRole('dialog').waitFor({ state: 'detached' });
}

/** Opens `url` in a new tab. The app's session is not a cookie, so the request is anonymous. */
export async function openViewerPage(device: Device, url: string): Promise<Device> {
  const page = await device.page.context().newPage();
  await page.goto(url);
  return new Device(page);
}
