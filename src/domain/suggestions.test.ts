import {
  applySuggestion,
  createSuggestionIndex,
  findSuggestions,
  type PastItem,
} from './suggestions';

function buildPastItem(name: string, count = 1): PastItem {
  return { name, count, barcode: null, unit: 'un' };
}

function findNames(query: string, pastItems: PastItem[] = []) {
  return findSuggestions(createSuggestionIndex(pastItems), query).map(({ name }) => name);
}

describe('findSuggestions', () => {
  it.each([
    ['acucar', 'Açúcar'],
    ['PAP HIG', 'Papel higiênico'],
    ['couve flor', 'Couve-flor'],
    ['condensado', 'Leite condensado'],
    ['detrgente', 'Detergente'],
  ])('completes %j to %s', (query, expected) => {
    expect(findNames(query)[0]).toBe(expected);
  });

  it('leaves out the provisional name of a scan', () => {
    const scan = { ...buildPastItem('Produto 7890000000017'), barcode: '7890000000017' };

    expect(findNames('produto', [scan])).not.toContain(scan.name);
  });

  it('ranks past items by use, ahead of built-in names', () => {
    const pastItems = [buildPastItem('Leite Serra', 1), buildPastItem('Leite Vale', 5)];

    expect(findNames('lei', pastItems).slice(0, 3)).toEqual(['Leite Vale', 'Leite Serra', 'Leite']);
  });

  it('ranks names that start with the query first', () => {
    expect(findNames('leite', [buildPastItem('Doce de leite', 9)])[0]).toBe('Leite');
  });

  it("lists a name once, in the shopper's spelling", () => {
    expect(findNames('requeijao', [buildPastItem('requeijao')])).toEqual(['requeijao']);
  });

  it('offers the most used items for an empty query', () => {
    expect(findNames('', [buildPastItem('Tereré')]).slice(0, 2)).toEqual(['Tereré', 'Arroz']);
  });

  it('finds nothing for an unrelated query', () => {
    expect(findNames('xyzw')).toEqual([]);
  });
});

describe('applySuggestion', () => {
  const cheese = { name: 'Queijo', barcode: '78900004', unit: 'g', isPastItem: true } as const;

  it('keeps the typed quantity', () => {
    expect(applySuggestion('300g que', cheese)).toEqual({
      name: 'Queijo',
      barcode: '78900004',
      quantity: '300',
      unit: 'g',
    });
  });

  it('uses 1 of the pricing unit when no quantity was typed', () => {
    expect(applySuggestion('que', cheese)).toMatchObject({ quantity: '1', unit: 'kg' });
  });
});
