import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { create } from 'zustand';
import { App } from '@/App';
import { fonts } from '@/theme/tokens';
import { fileOf } from '../fakes/backupPicker';
import { copyOfDevice, fakeDevice } from '../fakes/device';
import { fill, press, see } from '../support/screens';
import { extremeHousehold, tourWith } from '../support/tour';
import { registerPhoneStyles } from './phoneStyles';
import { loadLayoutEngine } from './yoga';

jest.useFakeTimers();

/** Heights are what the status bar leaves. */
const PHONES = [
  { width: 320, height: 616 },
  { width: 360, height: 716 },
  { width: 390, height: 797 },
];
const KEYBOARD = 300;
const SLACK = 1;

const keyboard = create(() => ({ isVisible: false, height: 0 }));
const resize = (window) => act(() => Dimensions.set({ window: { ...window, scale: 2 } }));
let layOut;

beforeAll(async () => {
  registerPhoneStyles();
  layOut = await loadLayoutEngine();
  useKeyboardState.mockImplementation(keyboard);
});

const textIn = (node) =>
  typeof node === 'string' ? node : (node.children ?? []).map(textIn).join(' ');
const nameOf = (box) => (box.props['aria-label'] ?? textIn(box)).slice(0, 40);

function faultsOf(box) {
  const { parent, style, left, top, width, height, longestWord } = box;
  const isDrawing = box.type === 'RNSVGSvgView' || (style.position === 'absolute' && !longestWord);
  if (!parent || isDrawing) return [];
  const reach = (margin) => SLACK - Math.min(0, Number(margin) || 0);
  const scrolls = parent.style.overflow === 'scroll' && parent.style.flexDirection;
  const isNumberField = box.props.inputMode !== undefined;
  return [
    scrolls !== 'row' && left + width > parent.width + reach(style.marginRight) && 'too wide',
    scrolls !== 'column' && top + height > parent.height + reach(style.marginBottom) && 'too tall',
    (box.type === 'Text' || isNumberField) && longestWord.width > width + SLACK && 'squeezed',
    box.type === 'TextInput' && width < 44 - SLACK && 'squeezed',
    typeof style.flexBasis === 'number' &&
      width < Math.min(style.flexBasis, parent.width - 32) - SLACK &&
      'crushed',
  ].flatMap((fault) => (fault ? `${fault} at ${Math.round(width)} points: ${nameOf(box)}` : []));
}

/** The footer rides on the keyboard, so the form keeps its own height less the keyboard's. */
function keyboardFaults(boxes, label) {
  const form = boxes.find(({ props }) => props.testID === 'form');
  const field = boxes.find(
    ({ type, props }) => type === 'TextInput' && props['aria-label'].match(label),
  );
  return form.height - KEYBOARD < field.height + 16 ? [`no room above the keyboard: ${label}`] : [];
}

test.each([
  ['the sample', 1, undefined],
  ['the sample', 1.5, undefined],
  ['the sample', 2, undefined],
  ['the longest names and amounts', 1, extremeHousehold()],
])('with %s, every screen holds in Yoga at a text scale of %d', async (_, fontScale, backup) => {
  let device = { ...(await fakeDevice()), pages: { siteUrl: null } };
  resize({ ...PHONES[0], fontScale });
  await renderAsync(<App device={device} />);

  async function take(step) {
    device.photoSource.picks = 'denied';
    if (step.fill) return fill(step.fill);
    if (step.see) return see(step.see);
    if (step.focus) return fireEvent(screen.getByLabelText(step.focus), 'focus');
    if (step.restart) {
      await act(() => jest.advanceTimersByTimeAsync(1000));
      await screen.unmountAsync();
      device = {
        ...(await copyOfDevice(device, step.restart === 'damaged' ? () => undefined : undefined)),
        pages: device.pages,
      };
      return renderAsync(<App device={device} />);
    }
    if (!step.file) return press(step.name ?? step, step.role);
    device.backupPicker.nextFile = fileOf(JSON.stringify(step.file));
    return press(/^Import backup/);
  }

  const faults = [];
  for (const [name, steps] of Object.entries(tourWith(backup))) {
    for (const step of steps) await take(step);
    const { focus } = steps.at(-1);
    for (const height of focus ? [KEYBOARD, 0] : [0]) {
      act(() => keyboard.setState({ isVisible: height > 0, height }));
      for (const phone of PHONES) {
        resize({ ...phone, fontScale });
        const boxes = layOut(screen.toJSON(), { ...phone, fontScale });
        const found = height > 0 ? keyboardFaults(boxes, focus) : boxes.flatMap(faultsOf);
        faults.push(...found.map((fault) => `${name}, ${phone.width}: ${fault}`));
        expect(boxes.some(({ style }) => style.fontFamily === fonts.semibold)).toBe(true);
      }
    }
  }
  expect([...new Set(faults)]).toEqual([]);
});
