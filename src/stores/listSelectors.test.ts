import { createListActions } from './listActions';
import { createSectionsSelector } from './listSelectors';
import { buildActionContext, buildListItem } from '../../test/support/buildSyncData';

function setUp() {
  const context = buildActionContext([
    buildListItem({ id: 'rice', category: 'pantry' }),
    buildListItem({ id: 'tomato', category: 'produce' }),
    buildListItem({ id: 'milk', category: 'dairy', inCart: true }),
  ]);
  const selectAisles = createSectionsSelector(true);
  return { list: createListActions(context), getAisles: () => selectAisles(context.getData()) };
}

test('the items still to buy are grouped in aisle order', () => {
  expect(setUp().getAisles()).toEqual([
    { section: 'produce', itemIds: ['tomato'] },
    { section: 'pantry', itemIds: ['rice'] },
    { section: 'inCart', itemIds: ['milk'] },
  ]);
});

test('an edit that moves nothing keeps the identity of the aisles', () => {
  const { list, getAisles } = setUp();
  const aisles = getAisles();

  list.setPrice('milk', '5.29');

  expect(getAisles()).toBe(aisles);
});
