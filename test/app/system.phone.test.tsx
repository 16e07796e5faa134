import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler } from 'react-native';
import { App } from '@/App';
import { expoDevice } from '@/device/expo';
import * as verdicts from '@/planning/wording/verdict';
import { startWithBathroom } from '../support/app';
import { fill, press, see } from '../support/screens';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('expo-sqlite', () => ({}));
jest.useFakeTimers();

const QUESTION = 'Discard your changes?';
const backHandlers = new Set();

/** As Android does it: the latest handler first, until one takes the key. */
const pressBackKey = () =>
  act(async () => void [...backHandlers].reverse().some((handle) => handle()));

jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
  backHandlers.add(handler);
  return { remove: () => backHandlers.delete(handler) };
});

async function openProject() {
  const { onBackKey, moveFocusTo } = expoDevice;
  const device = { ...(await startWithBathroom()).device, onBackKey, moveFocusTo };
  device.databases.connect.mockClear();
  await renderAsync(<App device={device} />);
  for (const name of ['Continue', /^Bathroom/]) await press(name);
  return device;
}

async function openChangedForm() {
  const device = await openProject();
  await press('Add material');
  await fill({ Name: 'Grout', Unit: 'kg', 'Required quantity': '2' });
  return device;
}

test('mounted twice, the app opens the database once, and the open form can still be saved', async () => {
  const device = await openChangedForm();
  await screen.unmountAsync();
  await renderAsync(<App device={device} />);
  for (const name of ['Continue', 'Resume', 'Save']) await press(name);
  await see('No quotes yet');
  expect(device.databases.connect).toHaveBeenCalledTimes(1);
});

test('a database found damaged is closed, and Try again opens it again', async () => {
  const { sqlite, databases } = await openChangedForm();
  const close = jest.spyOn(sqlite, 'close');
  jest.spyOn(sqlite, 'query').mockRejectedValueOnce(new Error('database disk image is malformed'));
  await press('Save');
  await see('Your data is damaged');
  expect(close).toHaveBeenCalledTimes(1);
  await press('Try again');
  await see('Unsaved: New material');
  expect(databases.connect).toHaveBeenCalledTimes(2);
});

test('the back key asks before leaving a changed form, and closes that sheet', async () => {
  await openChangedForm();
  await pressBackKey();
  await see(QUESTION);
  await pressBackKey();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Grout');

  const isDrawn = () => screen.queryByText(QUESTION, { includeHiddenElements: true }) !== null;
  expect(isDrawn()).toBe(true);
  await act(() => jest.advanceTimersByTimeAsync(500));
  expect(isDrawn()).toBe(false);
});

test('the back swipe asks too', async () => {
  await openChangedForm();
  const [top] = screen.root.findAll(
    ({ type, props }) => type === 'RNSScreen' && props.preventNativeDismiss,
  );
  await act(async () =>
    fireEvent(top, 'nativeDismissCancelled', { nativeEvent: { dismissCount: 1 } }),
  );
  await press('Discard');
  expect(await see('Planned total')).toBeOnTheScreen();
});

test('a sheet takes the screen reader, keeps the screens attached, and closes on its escape gesture', async () => {
  await openProject();
  await press('More for Bathroom');
  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(expect.anything(), 'focus');
  expect(screen.root.findAllByProps({ inert: true })[0].props.collapsable).toBe(false);
  const [sheet] = screen.root.findAllByProps({ accessibilityViewIsModal: true });
  await act(async () => sheet.props.onAccessibilityEscape());
  expect(screen.queryByText('Edit project')).toBeNull();
});

test('a crash in a screen reaches the error boundary, and Try again works', async () => {
  await openProject();
  const spies = [
    jest.spyOn(console, 'error').mockImplementation(),
    jest.spyOn(verdicts, 'verdictOn').mockImplementation(() => {
      throw new Error('broken');
    }),
  ];
  await press(/^Tile adhesive/);
  await see('This screen could not be shown');
  spies.forEach((spy) => spy.mockRestore());
  for (const name of ['Try again', /^Bathroom/, /^Tile adhesive/]) await press(name);
  expect(await see('Lowest project cost')).toBeOnTheScreen();
});
