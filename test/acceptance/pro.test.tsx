import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/pressButton';
import { renderSignedInApp } from '../support/renderApp';
import { seedAccount } from '../support/seedAccount';

function buildPurchase(storeName: string, ricePrice: string, coffeePrice: string) {
  const items = [
    { name: 'Arroz', pricePaid: ricePrice },
    { name: 'Café', pricePaid: coffeePrice },
  ];
  return { daysAgo: 5, storeName, items };
}

type Element = ReturnType<typeof screen.getByText>;

/** Returns the group that a screen reader announces together with `element`. */
function getAccessibleAncestor({ parent }: Element): Element | null {
  return parent === null || parent.props.accessible ? parent : getAccessibleAncestor(parent);
}

test('check 10: Compare opens the paywall, then the cheapest store per item', async () => {
  const { email } = await seedAccount({
    purchases: [
      buildPurchase('Mercado Ipê', '24.90', '21.00'),
      buildPurchase('Empório Buriti', '27.50', '18.90'),
    ],
  });
  await renderSignedInApp({
    email,
    prepare: ({ list }) => list.addItems([{ name: 'Arroz' }, { name: 'Café' }]),
  });

  await pressButton(/^Compare/);
  await pressButton(/^Subscribe for/);

  const cheapestLines = (await screen.findAllByText('cheapest')).map(getAccessibleAncestor);
  expect(cheapestLines).toHaveLength(2);
  expect(cheapestLines[0]).toHaveTextContent(/Mercado Ipê.*24,90/);
  expect(cheapestLines[1]).toHaveTextContent(/Empório Buriti.*18,90/);
});

test('check 10: Summary opens the paywall, then the summary', async () => {
  const { email } = await seedAccount({ purchases: [{ daysAgo: 5 }] });
  await renderSignedInApp({ email, url: '/history' });

  await pressButton(/^Summary/);
  await pressButton(/^Subscribe for/);

  expect(await screen.findByText('By category')).toBeOnTheScreen();
});
