import { render, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { i18n } from '@/i18n';

import { ProductCredit } from './ProductCredit';
import { pressButton } from '../../../../test/support/pressButton';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

const BARCODE = '7890000000017';

test('names the source and its licences', async () => {
  await render(<ProductCredit barcode={BARCODE} />);

  expect(screen.getByText(/Open Food Facts \(ODbL\).*CC BY-SA/s)).toBeOnTheScreen();
});

test.each([
  ['en', `https://world.openfoodfacts.org/product/${BARCODE}`],
  ['pt-BR', `https://br.openfoodfacts.org/produto/${BARCODE}`],
])("links to the product's page in %s", async (language, expectedUrl) => {
  await i18n.changeLanguage(language);
  await render(<ProductCredit barcode={BARCODE} />);

  await pressButton(/Open Food Facts/);

  expect(openURL).toHaveBeenLastCalledWith(expectedUrl);
});
