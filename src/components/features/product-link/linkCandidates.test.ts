import { findLinkCandidates } from './linkCandidates';

const PRODUCTS = ['Açúcar cristal', 'Arroz', 'Feijão carioca'].map((name) => ({
  name,
  barcode: null,
}));

const findNames = (description, query) =>
  findLinkCandidates(PRODUCTS, description, query).map(({ name }) => name);

test('the product that resembles the printed description comes first', () => {
  expect(findNames('FEIJ.CARIOCA T1', '')[0]).toBe('Feijão carioca');
});

test('the search ignores accents and word order', () => {
  expect(findNames('FEIJ.CARIOCA T1', 'cristal acucar')).toEqual(['Açúcar cristal']);
});
