import { screen, userEvent } from '@testing-library/react-native';

import { replaceText } from '../support/listSteps';
import { pressButton } from '../support/pressButton';
import { renderSignedInApp } from '../support/renderApp';

async function openStores(...names) {
  await renderSignedInApp({
    url: '/account',
    prepare: ({ stores }) => names.forEach((name) => stores.createStore({ name })),
  });
  await pressButton(/^Stores/);
}

test('a shopper with no stores learns where they come from', async () => {
  await openStores();

  expect(await screen.findByText('No stores yet')).toBeOnTheScreen();
});

test('a store can be renamed', async () => {
  await openStores('Ipe');
  await pressButton('Ipe');

  await replaceText('Store name', 'Mercado Ipê');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Mercado Ipê' })).toBeOnTheScreen();
});

test('merging leaves one store, under the chosen name', async () => {
  await openStores('Ipe Comercio Ltda', 'Mercado Ipê');
  await pressButton('Ipe Comercio Ltda');
  await pressButton('Merge with another store');
  await pressButton('Mercado Ipê');

  await userEvent.press(screen.getByRole('radio', { name: 'Mercado Ipê' }));
  await pressButton('Merge stores');

  expect(await screen.findByText('1 store')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Mercado Ipê' })).toBeOnTheScreen();
});
