import { getPriceTicks } from './priceAxis';

test.each([
  [
    [329, 479],
    [300, 350, 400, 450, 500],
  ],
  [
    [2190, 3250],
    [2000, 2500, 3000, 3500],
  ],
  [
    [500, 500],
    [500, 510],
  ],
])('prices %j get the ticks %j', (prices, expectedTicks) => {
  expect(getPriceTicks(prices)).toEqual(expectedTicks);
});
