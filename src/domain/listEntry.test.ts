import { parseListEntry } from './listEntry';

describe('a leading quantity', () => {
  it.each([
    ['2 leite', 'leite', '2', 'un'],
    ['2x leite', 'leite', '2', 'un'],
    ['2 X Leite', 'Leite', '2', 'un'],
    ['x2 leite', 'leite', '2', 'un'],
    ['2leites', 'leites', '2', 'un'],
    ['02 - leite', 'leite', '2', 'un'],
    ['duas cebolas', 'cebolas', '2', 'un'],
    ['2 laranjas', 'laranjas', '2', 'un'],
    ['1,5 kg de tomate', 'tomate', '1.5', 'kg'],
    ['1.5KG tomate', 'tomate', '1.5', 'kg'],
    ['500g queijo', 'queijo', '500', 'g'],
    ['1.000 gr. de queijo', 'queijo', '1000', 'g'],
    ['2 litros de leite', 'leite', '2', 'l'],
    ['200ml creme de leite', 'creme de leite', '200', 'ml'],
    ['1/2 kg carne', 'carne', '0.5', 'kg'],
    ['½ kg carne', 'carne', '0.5', 'kg'],
    ['1½kg carne', 'carne', '1.5', 'kg'],
    ['1 1/2 kg carne', 'carne', '1.5', 'kg'],
    ['meio quilo de carne', 'carne', '0.5', 'kg'],
    ['um quilo e meio de carne', 'carne', '1.5', 'kg'],
    ['2 e meio kg de carne', 'carne', '2.5', 'kg'],
    ['2 e meia melancias', 'melancias', '2.5', 'un'],
    ['1 maço de cheiro verde', 'cheiro verde', '1', 'un'],
    ['2 pés de alface', 'alface', '2', 'un'],
    ['2 pés de moleque', 'pés de moleque', '2', 'un'],
    ['uma dúzia de ovos', 'ovos', '12', 'un'],
    ['meia duzia de ovos', 'ovos', '6', 'un'],
    ['dúzia de ovos', 'ovos', '12', 'un'],
    ['2 dz ovos', 'ovos', '24', 'un'],
    ['half a dozen eggs', 'eggs', '6', 'un'],
    ['2 pct de arroz 5kg', 'arroz 5kg', '2', 'un'],
    ['3 latas de milho', 'milho', '3', 'un'],
    ['2 garrafas térmicas', 'garrafas térmicas', '2', 'un'],
    ['2 sacos de lixo', 'sacos de lixo', '2', 'un'],
    ['1 lata de lixo', 'lata de lixo', '1', 'un'],
    ['2 café 3 corações', 'café 3 corações', '2', 'un'],
  ])('reads %j', (text, name, quantity, unit) => {
    expect(parseListEntry(text)).toEqual({ name, quantity, unit });
  });
});

describe('a trailing count', () => {
  it.each([
    ['leite x3', 'leite', '3'],
    ['leite x 3', 'leite', '3'],
    ['leite 3x', 'leite', '3'],
    ['leite - 2', 'leite', '2'],
    ['leite: 2 un', 'leite', '2'],
    ['leite 2 un', 'leite', '2'],
    ['cebola 3 unidades', 'cebola', '3'],
    ['leite (2)', 'leite', '2'],
    ['leite 2 caixas', 'leite', '2'],
    ['ovos meia dúzia', 'ovos', '6'],
    ['arroz 5kg x2', 'arroz 5kg', '2'],
    ['ômega 3 x2', 'ômega 3', '2'],
  ])('reads %j', (text, name, quantity) => {
    expect(parseListEntry(text)).toEqual({ name, quantity, unit: 'un' });
  });
});

describe('text that is not a quantity', () => {
  it.each([
    'arroz 5kg',
    'refrigerante (2 L)',
    'ovos 30 un',
    'papel higiênico c/ 4 un',
    'pilha com 4 unidades',
    '10 reais de pão',
    '3 ou 4 tomates',
    'arroz tipo 1',
    'saco 30 x 40',
    '3 corações',
    '7 Belo',
    '3M fita',
    '100% uva',
    'meia calça',
    'x-burguer',
    '0 leite',
    '1/0 kg carne',
    '100000 ovos',
    '2 kg',
    '12',
    'Qjo. muss.',
    '',
  ])('keeps %j as the name', (name) => {
    expect(parseListEntry(name)).toEqual({ name, quantity: '1', unit: 'un' });
  });
});

describe('list markup', () => {
  it.each([
    '- 2 leite',
    '* 2 leite;',
    '•\t2 leite.',
    '☑️ 2 leite',
    '🥛 2 leite',
    '- [x] 2 leite',
    '7. 2 leite',
    '7) 2 leite',
    '7️⃣ 2 leite',
    '*2 leite*',
  ])('is removed from %j', (text) => {
    expect(parseListEntry(text)).toEqual({ name: 'leite', quantity: '2', unit: 'un' });
  });
});
