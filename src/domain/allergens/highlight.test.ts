import { splitIngredients } from './highlight';
import { buildProduct } from '../../../test/support/buildProduct';

describe('splitIngredients', () => {
  it('marks the words behind each warning', () => {
    const product = buildProduct({
      ingredientsText: 'Açúcar, TRIGO e requeijão.',
      containsGluten: 'yes',
      containsLactose: 'yes',
    });

    expect(splitIngredients(product)).toEqual([
      { text: 'Açúcar, ', allergen: null },
      { text: 'TRIGO', allergen: 'gluten' },
      { text: ' e ', allergen: null },
      { text: 'requeijão', allergen: 'lactose' },
      { text: '.', allergen: null },
    ]);
  });

  it('does not mark a negated word', () => {
    const product = buildProduct({ ingredientsText: 'Não contém glúten', containsGluten: 'yes' });

    expect(splitIngredients(product)).toEqual([{ text: 'Não contém glúten', allergen: null }]);
  });

  it('does not mark the milk of a lactose-free product', () => {
    const product = buildProduct({ ingredientsText: 'Leite, lactase', containsLactose: 'no' });

    expect(splitIngredients(product)).toEqual([{ text: 'Leite, lactase', allergen: null }]);
  });
});
