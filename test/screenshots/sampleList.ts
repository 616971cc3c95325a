import type { Runtime } from '@/runtime/createRuntime';

import { SAMPLE_BARCODES } from '../support/sampleBarcodes';

export function fillSampleList({ list, stock, stores, preferences }: Runtime) {
  preferences.setAvoidances({ avoidGluten: true });
  stores.createStore({ name: 'Atacado Central', city: 'Cuiabá' });
  stores.createStore({ name: 'Mercado do Bairro', city: 'Várzea Grande' });
  stock.addItem({ name: 'Arroz branco 5 kg', quantity: '2' });
  stock.addItem({ name: 'Leite integral 1 L' });
  stock.addItem({ name: 'Tomate', quantity: '4' });
  list.addItem({ name: 'Arroz branco 5 kg' });
  list.addItem({ name: 'Tomate', quantity: '1.5', unit: 'kg' });
  list.addItem({ name: 'Biscoito recheado', quantity: '2', barcode: SAMPLE_BARCODES.glutenTag });
  list.addItem({ name: 'Café torrado 500 g' });
  list.addItem({ name: 'Leite integral 1 L', quantity: '3', pricePaid: '5.49' });
  list.addItem({ name: 'Feijão carioca 1 kg', pricePaid: '8.90' });
}

export function fillExtremeList({ list, stock, stores }: Runtime) {
  const longName =
    'Biscoito integral com gotas de chocolate meio amargo e castanha-do-pará 6 × 30 g';
  stores.createStore({
    name: 'Supermercado e Distribuidora Nossa Senhora Aparecida',
    city: 'Vila Bela da Santíssima Trindade',
  });
  stock.addItem({ name: longName, quantity: '1250' });
  list.addItem({ name: longName, quantity: '12', pricePaid: '1234.56' });
  list.addItem({ name: 'Picanha', quantity: '12.345', unit: 'kg', pricePaid: '99999.99' });
}
