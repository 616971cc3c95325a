import { formatListAsText, parsePastedList } from './listText';

function parseAsText(text: string) {
  return parsePastedList(text).map(({ name, quantity }) => `${quantity} ${name}`);
}

describe('parsePastedList', () => {
  it('skips empty lines, rules and headings', () => {
    expect(parseAsText('*Feira:*\r\n\r\n- 2 alface\n-----\n• sal\n')).toEqual([
      '2 alface',
      '1 sal',
    ]);
  });

  it('reads consecutive numbers before a dash as numbering', () => {
    expect(parseAsText('1 - arroz\n2 - sal\n3- 6 ovos')).toEqual(['1 arroz', '1 sal', '6 ovos']);
  });

  it('reads a number before a dash as numbering when it continues another style', () => {
    expect(parseAsText('1. arroz\n2) sal\n3 - café')).toEqual(['1 arroz', '1 sal', '1 café']);
  });

  it.each([
    ['a title', '*Lista do mercado* 🛒\n\nsal'],
    ['an aisle above bullets', '*Mercearia*\n• sal'],
    ['an aisle above numbers', 'Mercearia\n1. sal'],
    ['a title with a date', 'Lista de compras da semana 10/01\nsal'],
    ['a struck-through item', '- ~2 leite~\n- sal'],
  ])('skips %s', (_name, text) => {
    expect(parseAsText(text)).toEqual(['1 sal']);
  });

  it.each([
    ['whose bullet was not copied', 'arroz\n- sal'],
    ['that is bold among plain lines', '*arroz*\nsal'],
    ['that an empty line separates from the number 1', 'arroz\n\n1. sal'],
    ['that is above the number 1', 'arroz\n1. sal'],
    ['that is bold above bullets', '*arroz*\n- sal'],
  ])('keeps an item %s', (_name, text) => {
    expect(parseAsText(text)).toEqual(['1 arroz', '1 sal']);
  });

  it('keeps an aisle name among plain lines as an item', () => {
    expect(parseAsText('frios\nsal')).toEqual(['1 frios', '1 sal']);
  });

  it('keeps an aisle name with a quantity as an item', () => {
    expect(parseAsText('2 bebidas\n- sal')).toEqual(['2 bebidas', '1 sal']);
  });

  it('keeps a title that has items on its line', () => {
    expect(parseAsText('Lista da feira: alface\nsal')).toEqual([
      '1 Lista da feira: alface',
      '1 sal',
    ]);
  });

  it('counts a struck-through line in the numbering', () => {
    expect(parseAsText('1 - arroz\n2 - ~leite~\n3 - sal')).toEqual(['1 arroz', '1 sal']);
  });

  it('reads other numbers before a dash as quantities', () => {
    expect(parseAsText('2 - arroz\n6 - ovos')).toEqual(['2 arroz', '6 ovos']);
  });

  it('removes the time and sender of copied messages', () => {
    expect(parseAsText('[10/01 18:32] Casa: 2 leite\n[10/01 18:33] Casa: sal')).toEqual([
      '2 leite',
      '1 sal',
    ]);
  });
});

describe('formatListAsText', () => {
  it('writes one line for each item under the title', () => {
    const text = formatListAsText('Feira', [
      { name: 'Sal', quantity: '1.0000', unit: 'un', inCart: true },
      { name: 'Leite', quantity: '2', unit: 'un', inCart: false },
      { name: 'Tomate', quantity: '1.5', unit: 'kg', inCart: false },
    ]);

    expect(text).toBe('Feira:\n☑ Sal\n☐ 2x Leite\n☐ 1,5 kg Tomate');
  });

  it.each([
    { name: '4 queijos', quantity: '1', unit: 'un' },
    { name: 'Amaciante 3x', quantity: '1', unit: 'un' },
    { name: '3 Corações', quantity: '2', unit: 'un' },
    { name: 'Lata de milho', quantity: '2', unit: 'un' },
    { name: '🍎 Maçã', quantity: '1', unit: 'un' },
    { name: 'De Cecco', quantity: '1500', unit: 'g' },
    { name: 'Leite', quantity: '0.125', unit: 'l' },
  ] as const)('is pasted back as $quantity $unit $name', (entry) => {
    const text = formatListAsText('Lista 2', [{ ...entry, inCart: false }]);

    expect(parsePastedList(text)).toEqual([entry]);
  });
});
