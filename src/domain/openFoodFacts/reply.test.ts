import { productSchema } from '../product';
import { parseProductReply } from './reply';

function parseBody(body: unknown) {
  return parseProductReply(body, '7890000000017', new Date('2027-01-05T12:00:00Z'));
}

function parseRecord(record: object) {
  const reply = parseBody({ status: 1, product: record });
  if (reply.kind !== 'found') throw new Error(`reply has kind ${reply.kind}; expected found`);
  return reply.product;
}

describe('the reply', () => {
  it('is not found with status 0', () => {
    expect(parseBody({ status: 0 })).toEqual({ kind: 'notFound' });
  });

  it.each(['<html>', { status: 'failure' }, { status: 1 }, null])('is invalid as %j', (body) => {
    expect(parseBody(body)).toEqual({ kind: 'invalid' });
  });

  it('gives a product with nothing known for an empty record', () => {
    expect(parseRecord({})).toMatchObject({ name: null, score: null, containsGluten: 'unknown' });
  });

  it('gives a valid product when fields have the wrong type', () => {
    const product = parseRecord({ brands: [], labels_tags: 3, nutriments: [], image_url: 'x' });

    expect(productSchema.parse(product)).toEqual(product);
  });
});

describe('text fields', () => {
  it.each([
    [{ product_name: '', product_name_pt: 'Farofa' }, { name: 'Farofa' }],
    [{ generic_name: 'Farofa' }, { name: 'Farofa' }],
    [{ product_name: 'Bala &quot;Lua&quot;' }, { name: 'Bala "Lua"' }],
    [{ brands: 'Serra Alta, Grupo Serra' }, { brand: 'Serra Alta' }],
    [{ ingredients_text: 'Milho,\r\n_soja_' }, { ingredientsText: 'Milho, soja' }],
    [{ categories_tags: ['en:snacks', 'en:popcorn', 'pt:Outros'] }, { categoryTag: 'en:popcorn' }],
    [
      { nutriscore_grade: 'd', nova_group: '4' },
      { nutriScore: 'd', novaGroup: 4 },
    ],
    [{ nutriscore_grade: 'unknown' }, { nutriScore: null }],
    [{ allergens_tags: ['fr:CEVADA'] }, { containsGluten: 'yes' }],
    [
      { ingredients_text_pt: 'Açúcar', ingredients_text: 'Sugar, wheat' },
      { containsGluten: 'yes' },
    ],
  ])('reads %j as %j', (record, expected) => {
    expect(parseRecord(record)).toMatchObject(expected);
  });
});

describe('nutriments', () => {
  it.each([
    [{ sodium_100g: 0.7 }, { sodiumMg: 700 }],
    [{ sodium_100g: 0, salt_100g: 1 }, { sodiumMg: 0 }],
    [{ salt_100g: 1.5 }, { sodiumMg: 600 }],
    [{ energy_100g: 418.4 }, { energyKcal: 100 }],
    [
      { fat_100g: '3,5', fiber_100g: '' },
      { fat: 3.5, fiber: null },
    ],
    [{ 'added-sugars_100g': 0, 'added-sugars_modifier': '~' }, { addedSugars: null }],
    [{ sodium_100g: 140, salt_100g: 350 }, { sodiumMg: null }],
    [{ 'energy-kcal_100g': 901 }, { energyKcal: null }],
    [
      { sugars_100g: 101, fat_100g: -1 },
      { sugars: null, fat: null },
    ],
  ])('reads %j as %j', (nutriments, expected) => {
    expect(parseRecord({ nutriments }).nutriments).toMatchObject(expected);
  });

  it('uses prepared values when there are no others', () => {
    const product = parseRecord({ nutriments: { sugars_prepared_100g: 4 } });

    expect(product).toMatchObject({ isPrepared: true, nutriments: { sugars: 4 } });
  });

  it('never mixes prepared values with the others', () => {
    const product = parseRecord({ nutriments: { fat_100g: 2, sugars_prepared_100g: 4 } });

    expect(product).toMatchObject({ isPrepared: false, nutriments: { fat: 2, sugars: null } });
  });
});

describe('isLiquid', () => {
  it.each([
    { product_quantity_unit: 'ml', quantity: '200 g' },
    { quantity: '6 x 350mL', nutrition_data_per: '100g' },
    { quantity: '1litro' },
    { nutrition_data_per: '100ml' },
    { categories_tags: ['en:beverages'] },
    { categories_tags: ['en:sodas'], nutrition_data_per: '100g' },
  ])('is true for %j', (record) => {
    expect(parseRecord(record).isLiquid).toBe(true);
  });

  it.each([
    { quantity: '400 g', categories_tags: ['en:beverages'] },
    { quantity: '1 lata' },
    { categories_tags: ['en:plant-based-foods-and-beverages'] },
    { categories_tags: ['en:beverages', 'en:milk-powders'] },
    { product_name: 'Refresco em pó', nutrition_data_per: '100ml' },
    { product_quantity_unit: 'ml', categories_tags: ['en:ice-creams'] },
    { quantity: '2 L', product_name: 'Sorvete de creme' },
  ])('is false for %j', (record) => {
    expect(parseRecord(record).isLiquid).toBe(false);
  });
});
