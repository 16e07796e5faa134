import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { App } from '@/App';
import { fakeDevice } from '../fakes/device';
import { fakePages } from '../fakes/pages';
import { startWithBathroom } from '../support/app';
import { fill, press, see } from '../support/screens';

const UNAVAILABLE = 'Welcome page unavailable — connect to the internet';

jest.useFakeTimers();

async function openMaterialForm() {
  const app = await startWithBathroom();
  render(<App device={app.device} />);
  for (const name of ['Continue', /^Bathroom/, 'Add material']) await press(name);
  await fill({ Name: 'Grout', 'Required quantity': '4,35', Unit: 'kg' });
  return app;
}

test('a slow page fails after 10 s, and Retry loads it afresh', async () => {
  const device = { ...(await fakeDevice()), pages: fakePages('slow', 'failed', 'loaded') };
  render(<App device={device} />);
  await see('Continue');
  const isUnavailableAfter = async (ms) => {
    await act(() => jest.advanceTimersByTimeAsync(ms));
    return screen.queryByText(UNAVAILABLE) !== null;
  };

  expect([await isUnavailableAfter(9500), await isUnavailableAfter(500)]).toEqual([false, true]);
  await press('Retry');
  expect(await isUnavailableAfter(0)).toBe(true);
  await press('Retry');
  expect(await isUnavailableAfter(20_000)).toBe(false);
  expect(device.pages.urls).toEqual(Array(3).fill('https://pages.test/wholepack/welcome.html'));
});

test('a database that is too new gets a screen that says what to do', async () => {
  const device = await fakeDevice();
  await device.sqlite.exec('PRAGMA user_version = 99');
  render(<App device={device} />);
  await press('Continue');
  expect(await see(/Update the app to open them/)).toBeOnTheScreen();

  await device.sqlite.exec('PRAGMA user_version = 0');
  await press('Try again');
  expect(await see(/No projects yet/)).toBeOnTheScreen();
});

test('a failed write keeps the form and says why', async () => {
  const { device, records } = await openMaterialForm();
  jest.spyOn(device.sqlite, 'exec').mockRejectedValueOnce(new Error('database or disk is full'));
  await press('Save');
  expect(await see(/out of storage/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Required quantity')).toHaveDisplayValue('4,35');

  await press('Save');
  await see('No quotes yet');
  expect((await records()).materials[1]).toMatchObject({ name: 'Grout', requiredQty: 4.35 });
});

test('ended behind the camera, the app offers the form with its text and the new photo', async () => {
  const { device, records } = await openMaterialForm();
  device.photoSource.pick.mockReturnValueOnce(new Promise(() => {}));
  await press('Add photo');
  await press('Take photo');
  screen.unmount();

  device.photoSource.picks = ['taken meanwhile'];
  render(<App device={{ ...device }} />);
  for (const name of ['Continue', 'Resume']) await press(name);
  await see('Photos · 1 of 10');
  expect(screen.getByLabelText('Required quantity')).toHaveDisplayValue('4,35');
  await press('Save');
  await see('No quotes yet');
  const { materials, images } = await records();
  expect(images).toMatchObject([{ ownerId: materials[1].id }]);
});

test('a photo that the system dropped behind the camera is reported', async () => {
  const { device } = await openMaterialForm();
  device.photoSource.pick.mockReturnValueOnce(new Promise(() => {}));
  for (const name of ['Add photo', 'Take photo']) await press(name);
  screen.unmount();

  render(<App device={{ ...device }} />);
  await press('Continue');
  expect(await see('A photo did not come through')).toBeOnTheScreen();
});

test('a sheet that comes up waits until the open question is answered', async () => {
  const { device } = await openMaterialForm();
  let finish;
  device.photoSource.picks = ['slow'];
  device.photoSource.prepare.mockReturnValueOnce(new Promise((resolve) => (finish = resolve)));
  for (const name of ['Add photo', 'Choose from library', 'Close']) await press(name);
  await act(async () => finish(null));
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  await press('Cancel');
  expect(await see(/not added/)).toBeOnTheScreen();
});

test('dragging a form hides the keyboard', async () => {
  await openMaterialForm();
  const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
  fireEvent(screen.getByTestId('form'), 'scrollBeginDrag');
  expect(dismiss).toHaveBeenCalledTimes(1);
});

test('a photo that is still being prepared at Save reaches the saved material', async () => {
  const {
    device: { photoSource },
    records,
  } = await openMaterialForm();
  let finish;
  photoSource.picks = ['slow'];
  photoSource.prepare.mockReturnValueOnce(new Promise((resolve) => (finish = resolve)));
  for (const name of ['Add photo', 'Choose from library', 'Save']) await press(name);
  await act(async () => finish({ base64: 'AAAA', width: 1, height: 1 }));
  await see('No quotes yet');
  expect((await records()).images).toHaveLength(1);
});

test('a selection that cannot be saved is taken back', async () => {
  const { device, actions, material } = await startWithBathroom();
  await actions.selectQuote(material, null);
  render(<App device={device} />);
  for (const name of ['Continue', /^Bathroom/, /^Tile adhesive/, 'Show calculation']) {
    await press(name);
  }
  jest.spyOn(device.sqlite, 'exec').mockRejectedValueOnce(new Error('disk I/O error'));
  await press('Select this quote');
  await see('Could not change the selection');
  await press('OK');
  expect(await see('Select this quote')).toBeOnTheScreen();
  expect(device.playHaptic).toHaveBeenCalledTimes(1);
});
