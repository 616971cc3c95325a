import { act, screen, userEvent } from '@testing-library/react-native';

import { addItem, createStore, typePrice } from '../support/listSteps';
import { pressButton } from '../support/pressButton';
import { renderSignedInApp } from '../support/renderApp';

test('check 6: buying 2 units of a product with 1 in stock leaves 3', async () => {
  const { email, runtime, quit } = await renderSignedInApp({ url: '/stock' });
  await userEvent.type(await screen.findByLabelText('Search or add'), 'Leite', {
    submitEditing: true,
  });
  await userEvent.press(screen.getByRole('tab', { name: 'List' }));
  await addItem('2 leite');
  await typePrice('Leite', '5,49');
  await pressButton('Check out');
  await createStore('Mercado Ipê', 'Cuiabá');
  await pressButton('Finish');
  await screen.findByText('Total paid');
  await act(() => runtime.syncNow());
  await quit();

  // A second phone shows the server's quantity, with no pending edit applied over it.
  await renderSignedInApp({ url: '/stock', email });

  expect(await screen.findByText('3 un')).toBeOnTheScreen();
});
