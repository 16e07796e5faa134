import { render, screen, within } from '@testing-library/react-native';
import { openDatabaseAsync } from 'expo-sqlite';
import { AppRegistry } from 'react-native';
import { memorySqlite } from '../fakes/sqlite';
import { fill, press, see } from '../support/screens';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ currencyCode: 'EUR' }] }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.useFakeTimers();

test('the phone entry gets from Welcome to a comparison', async () => {
  const sqlite = await memorySqlite();
  openDatabaseAsync.mockResolvedValue({
    execAsync: sqlite.exec,
    prepareAsync: async (source) => ({
      executeForRawResultAsync: async (params) => ({
        getAllAsync: () => sqlite.query(source, params),
      }),
      finalizeAsync: async () => {},
    }),
  });
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../index');
  const Root = register.mock.calls.findLast(([name]) => name === 'main')[1]();
  render(<Root />);

  await press('Continue');
  await press('New project');
  await fill({ Name: 'Bathroom' });
  await press('Save');
  await press('Add material');
  await fill({
    Name: 'Tile adhesive',
    'Required quantity': '23',
    Unit: 'kg',
    'Waste allowance': '10',
  });
  await press('Save');
  for (const [size, price] of [
    ['20', '30'],
    ['5', '8,00'],
  ]) {
    await press('Add quote');
    await fill({ 'Store or brand': 'DIY', 'Pack size': size, 'Pack price': price });
    await press('Save');
  }

  expect(await see('DIY (5 kg) is €12.00 cheaper for this job.')).toBeOnTheScreen();
  const [small, large] = screen.getAllByTestId('quote-card').map(within);
  for (const text of ['6 packs', '€48.00', '4.7 kg surplus', 'Lowest project cost']) {
    expect(small.getByText(text)).toBeOnTheScreen();
  }
  for (const text of ['2 packs', '€60.00', '14.7 kg surplus', 'Lowest unit price']) {
    expect(large.getByText(text)).toBeOnTheScreen();
  }
});
