import { render, screen } from '@testing-library/react-native';

import { ProductImage } from './ProductImage';
import { buildProduct } from '../../../../test/support/buildProduct';

// The photo is decorative, so it is hidden from screen readers.
const queryPhoto = () => screen.queryByTestId('product-photo', { includeHiddenElements: true });

test("shows the record's photo", async () => {
  const imageUrl = 'https://images.example.com/front.jpg';

  await render(<ProductImage product={buildProduct({ imageUrl })} />);

  expect(queryPhoto()).toHaveProp('source', [{ uri: imageUrl }]);
});

test('requests no photo for a record that has none', async () => {
  await render(<ProductImage product={buildProduct({ imageUrl: null })} />);

  expect(queryPhoto()).toBeNull();
});
