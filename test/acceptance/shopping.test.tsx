import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { addItem, createStore, replaceText, typePrice } from '../support/listSteps';
import { pressButton } from '../support/pressButton';
import { renderSignedInApp } from '../support/renderApp';

test('check 1: a new account opens on an empty list', async () => {
  await renderSignedInApp();

  expect(await screen.findByText('Your list is empty.')).toBeOnTheScreen();
  expect(screen.getByText('Add or scan a product.')).toBeOnTheScreen();
});

test('check 5: 3 × R$ 2,00 and 1 × R$ 5,50 at a new store put R$ 11,50 in History', async () => {
  await renderSignedInApp();
  await addItem('Leite');
  await addItem('Feijão');
  await pressButton(/^Leite/);
  await replaceText('Quantity', '3');
  await replaceText('Price per unit', '2,00');
  await pressButton('Save');
  await typePrice('Feijão', '5,50');

  await pressButton('Check out');
  await createStore('Mercado Ipê', 'Cuiabá');
  await pressButton('Finish');

  expect(await screen.findByText('Total paid')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('Waiting to be sent')).toBeNull());
  expect(await screen.findByText('R$ 11,50')).toBeOnTheScreen();
  expect(screen.getByText('Mercado Ipê')).toBeOnTheScreen();
  expect(screen.getByText('3 un × R$ 2,00')).toBeOnTheScreen();

  await pressButton('Back');
  await fireEvent.press(await screen.findByRole('tab', { name: 'History' }));

  expect(
    await screen.findByRole('button', { name: /Mercado Ipê.*2 items.*11,50/ }),
  ).toBeOnTheScreen();
});
