import { getAvoidanceWarnings } from './avoidance';
import { buildProduct } from '../../test/support/buildProduct';

const AVOID_GLUTEN = { avoidGluten: true, avoidLactose: false };

describe('getAvoidanceWarnings', () => {
  it.each([
    ['yes', null, 'contains', false],
    ['yes', 'traces', 'mayContain', false],
    ['yes', 'conflict', 'contains', true],
    ['unknown', null, 'notConfirmed', false],
  ] as const)('words %s with note %s as %s', (containsGluten, glutenNote, level, hasConflict) => {
    const product = buildProduct({ containsGluten, glutenNote });

    expect(getAvoidanceWarnings(product, AVOID_GLUTEN)).toEqual([
      { allergen: 'gluten', level, hasConflict },
    ]);
  });

  it('is silent about a substance that is not avoided', () => {
    const product = buildProduct({ containsGluten: 'no', containsLactose: 'yes' });

    expect(getAvoidanceWarnings(product, AVOID_GLUTEN)).toEqual([]);
  });

  it('does not treat a missing product as safe', () => {
    expect(getAvoidanceWarnings(null, AVOID_GLUTEN)).toMatchObject([{ level: 'notConfirmed' }]);
  });
});
