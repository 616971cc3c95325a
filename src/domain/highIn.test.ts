import { getHighInFlags, getHighInNutrients } from './highIn';
import { buildNutriments } from '../../test/support/buildProduct';

describe.each([
  { isLiquid: false, field: 'addedSugars', threshold: 15, nutrient: 'addedSugar' },
  { isLiquid: false, field: 'satFat', threshold: 6, nutrient: 'saturatedFat' },
  { isLiquid: false, field: 'sodiumMg', threshold: 600, nutrient: 'sodium' },
  { isLiquid: true, field: 'addedSugars', threshold: 7.5, nutrient: 'addedSugar' },
  { isLiquid: true, field: 'satFat', threshold: 3, nutrient: 'saturatedFat' },
  { isLiquid: true, field: 'sodiumMg', threshold: 300, nutrient: 'sodium' },
])('$nutrient when isLiquid is $isLiquid', ({ isLiquid, field, threshold, nutrient }) => {
  it(`is high at ${threshold}`, () => {
    const nutriments = buildNutriments({ [field]: threshold });

    expect(getHighInNutrients({ nutriments, isLiquid })).toEqual([nutrient]);
  });

  it(`is not high below ${threshold}`, () => {
    const nutriments = buildNutriments({ [field]: threshold - 0.1 });

    expect(getHighInNutrients({ nutriments, isLiquid })).toEqual([]);
  });
});

it('does not guess added sugar from total sugars', () => {
  const nutriments = buildNutriments({ sugars: 60, addedSugars: null });

  expect(getHighInFlags({ nutriments, isLiquid: false })).toContainEqual(
    expect.objectContaining({ nutrient: 'addedSugar', status: 'unknown' }),
  );
});
