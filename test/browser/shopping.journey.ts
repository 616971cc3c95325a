import { expect, test } from './fixtures';
import { createEmailAddress, STUB_URL } from '../support/addresses';
import { SAMPLE_BARCODES } from '../support/sampleBarcodes';
import { readSignInCode } from '../support/signInCode';

test.use({ locale: 'en-US', cameraCode: { format: 'ean13', text: SAMPLE_BARCODES.glutenTag } });

test('a new shopper signs in, scans a product and finishes a purchase', async ({ page }) => {
  const email = createEmailAddress();
  const press = (name: string) => page.getByRole('button', { name, exact: true }).click();
  const fill = (name: string, text: string) =>
    page.getByRole('textbox', { name, exact: true }).fill(text);

  await page.goto('/');
  await press('Sign in with e-mail');
  await fill('E-mail', email);
  await press('Send code');
  await expect(page.getByText('Enter the code')).toBeVisible();
  await fill('6-digit code', await readSignInCode(STUB_URL, email));
  await expect(page.getByText('Your list is empty.')).toBeVisible();

  await press('Scan product');
  await expect(page.getByText('High in added sugar')).toBeVisible();
  await press('Add to cart');
  await fill('Price per unit', '5,49');
  await fill('Quantity', '2');
  await press('Add');
  await press('Back');

  await press('Check out');
  await press('New store');
  await fill('Store name', 'Mercado do Bairro');
  await press('Save store');
  await press('Finish');

  await expect(page.getByText('Total paid')).toBeVisible();
  await expect(page.getByText('R$ 10,98').last()).toBeVisible();
});
