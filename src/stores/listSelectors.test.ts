import { buildActionContext, buildListItem } from '../../test/support/buildSyncData';
import { createListActions } from './listActions';
import { createAislesSelector } from './listSelectors';

function setUp() {
  const context = buildActionContext([
    buildListItem({ id: 'rice', category: 'pantry' }),
    buildListItem({ id: 'tomato', category: 'produce' }),
    buildListItem({ id: 'milk', category: 'dairy', inCart: true }),
  ]);
  const selectAisles = createAislesSelector();
  return { list: createListActions(context), getAisles: () => selectAisles(context.getData()) };
}

test('the items still to buy are grouped in aisle order', () => {
  expect(setUp().getAisles()).toEqual([
    { category: 'produce', itemIds: ['tomato'] },
    { category: 'pantry', itemIds: ['rice'] },
  ]);
});

test('an edit that moves nothing keeps the identity of the aisles', () => {
  const { list, getAisles } = setUp();
  const aisles = getAisles();

  list.setPrice('milk', '5.29');

  expect(getAisles()).toBe(aisles);
});
