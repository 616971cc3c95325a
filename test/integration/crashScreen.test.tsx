import { screen } from '@testing-library/react-native';

import { AboutScreen } from '@/components/features/about/AboutScreen';

import { pressButton } from '../support/pressButton';
import { renderApp } from '../support/renderApp';

jest.mock('@/components/features/about/AboutScreen', () => ({ AboutScreen: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

async function openFailingScreen() {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.mocked(AboutScreen).mockImplementation(() => {
    throw new Error('render failed');
  });
  await renderApp({ url: '/about' });
}

test('a render error shows a message in place of a blank screen', async () => {
  await openFailingScreen();

  expect(await screen.findByText(/This screen could not be opened/)).toBeOnTheScreen();
});

test('Retry leaves the message once the screen can render', async () => {
  await openFailingScreen();
  jest.mocked(AboutScreen).mockImplementation(() => <></>);

  await pressButton('Retry');

  expect(screen.queryByText(/This screen could not be opened/)).toBeNull();
});
