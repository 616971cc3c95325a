import { screen, userEvent } from '@testing-library/react-native';

import { pressButton } from './pressButton';

export async function addItem(text: string) {
  const field = await screen.findByLabelText('New item');
  await userEvent.type(field, text, { submitEditing: true, skipBlur: true });
}

export async function typePrice(itemName: string, price: string, { skipBlur = false } = {}) {
  await userEvent.type(await screen.findByLabelText(`Price of ${itemName}`), price, { skipBlur });
}

export async function replaceText(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export async function createStore(name: string, city: string) {
  await pressButton('New store');
  await replaceText('Store name', name);
  await replaceText('City (optional)', city);
  await pressButton('Save store');
  await screen.findByRole('radio', { name: new RegExp(name), checked: true });
}
