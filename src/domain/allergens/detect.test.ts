import { detectAllergens, type LabelTexts } from './detect';

function detectIn(texts: Partial<LabelTexts>) {
  const noTexts = {
    names: [],
    categories: [],
    ingredients: [],
    allergens: [],
    traces: [],
    labels: [],
  };
  return detectAllergens({ ...noTexts, ...texts });
}

describe('gluten', () => {
  it.each([
    'Açúcar, sal. CONTÉM GLÚTEN.',
    'farinha de _trigo_',
    'extrato de malte',
    'sêmola com ovos',
    'aveia em flocos',
    'leite de aveia',
    'wheat flour',
    'harina de centeno',
    "malt d'orge",
    'CONTÉM GLUTEM',
    'CONTEMGLUTEN',
    'CONTÉM GLÚ- TEN',
    'NÃO CONTÉM LACTOSE CONTÉM GLÚTEN',
    'leite sem lactose e aveia',
    'leite sem lactose, glúten, sal',
    'proteína presente no trigo',
    'Pode conter soja e contém cevada',
    'FARINHADETRIGO enriquecida',
    'farinha de trigoenriquecida com ferro',
    'frango, pão ralado, sal',
    'camarão, farinha panko',
    'Triticum aestivum',
    'farina di frumento',
    'Este produto não é isento de glúten',
    'Não é livre de glúten',
    'not gluten free',
    'Não é gluten free',
    'Não é um produto sem glúten',
    'Não é totalmente livre de glúten',
    'is not a gluten-free product',
    'no es libre de gluten',
    'sem gliadina, aveia',
  ])('is present in %j', (text) => {
    expect(detectIn({ ingredients: [text] }).gluten).toEqual({ presence: 'yes', note: null });
  });

  it.each([
    'NÃO CONTÉM GLÚTEN.',
    'nao-contem-gluten',
    'NAO CONTÉ _GLUTEN_',
    'NÃOCONTÉMGLÚTEN',
    'Não contém lactose, glúten ou conservantes',
    'sem lactose e glúten',
    'isento de trigo ou glúten',
    'Aveia em flocos. Não contém glúten.',
    'no-gluten',
    'gluten-free',
    'sin gluten',
    'sans gluten',
  ])('is absent in %j', (text) => {
    expect(detectIn({ ingredients: [text] }).gluten).toEqual({ presence: 'no', note: null });
  });

  it.each([
    '',
    'trigo sarraceno',
    'buckwheat',
    'maltodextrina e maltitol',
    'sêmola de milho',
    'glutamato monossódico',
    'feno-grego (Trigonella)',
    'sem trigo',
  ])('is unknown in %j', (text) => {
    expect(detectIn({ ingredients: [text] }).gluten).toEqual({ presence: 'unknown', note: null });
  });

  it.each(['names', 'categories', 'allergens', 'labels'])('is read from %s', (field) => {
    expect(detectIn({ [field]: ['Trigo'] }).gluten.presence).toBe('yes');
  });

  it.each([
    { traces: ['gluten'] },
    { ingredients: ['Milho. PODE CONTER SOJA, TRIGO E AVEIA.'] },
    { ingredients: ['Não podemos garantir que seja sem glúten'] },
    { ingredients: ['Não garantimos que o produto seja isento de glúten'] },
  ])('is a trace in %j', (texts) => {
    expect(detectIn(texts).gluten).toEqual({ presence: 'yes', note: 'traces' });
  });

  it.each([
    'Testado para garantir que seja sem glúten',
    'Não é transgênico, sem glúten',
    'Não é zero açúcar gluten free',
    'frango, pão ralado sem glúten',
    'Panko sem glúten',
  ])('is absent in the honest claim %j', (text) => {
    expect(detectIn({ ingredients: [text] }).gluten).toEqual({ presence: 'no', note: null });
  });

  it('reads a negation in a trace tag as a claim', () => {
    expect(detectIn({ traces: ['nao-contem-gluten'] }).gluten.presence).toBe('no');
  });

  it('warns when a claim conflicts with an ingredient', () => {
    const { gluten } = detectIn({ labels: ['no-gluten'], ingredients: ['farinha de trigo'] });

    expect(gluten).toEqual({ presence: 'yes', note: 'conflict' });
  });
});

describe('lactose', () => {
  it.each([
    'milk',
    'CONTÉM LACTOSE',
    'CONTENLACTOSE',
    'CONTÉM LACTOSE ZERO AÇÚCAR',
    'soro de leite em pó',
    'leite de coco, requeijão',
    'CONTÉM DERIVADOS DE LEITE DE SOJA E DE TRIGO',
    'almond milk chocolate',
    'baixo teor de lactose',
    'beurre',
    'CONTÉM DERIVADOS DO LEITE DE SOJA E DE OVO',
    'CONTÉM DERIVADOS DE LEITEE SOJA',
    'LEITEEM PÓ',
    'açúcar, permeado de soro',
    'frango, catupiry',
    'massa, mussarella',
    'iorgute natural',
    'Não é zero lactose',
    'Não é deslactosado',
    'Não é isento de glúten e lactose',
    'NÃO CONTÉM GLÚTEN, LACTOSE 4,5 g',
  ])('is present in %j', (text) => {
    expect(detectIn({ ingredients: [text] }).lactose).toEqual({ presence: 'yes', note: null });
  });

  it.each([
    'leite de coco',
    'manteiga de cacau',
    'peanut-butters',
    'plant-milks',
    "lait d'amande",
    'feijão manteiga',
    'ácido lático, galactose',
    'no-milk',
    'soro fisiológico',
    'soro de soja',
    'soro de reidratação oral',
  ])('is unknown in %j', (text) => {
    expect(detectIn({ ingredients: [text] }).lactose).toEqual({ presence: 'unknown', note: null });
  });

  it('is absent with a claim and no dairy', () => {
    expect(detectIn({ labels: ['no-lactose'] }).lactose).toEqual({ presence: 'no', note: null });
  });

  it.each([
    { names: ['Leite Zero Lactose'] },
    { names: ['Iogurte 0% lactose'] },
    { categories: ['milks', 'lactose-free-milk'] },
    { labels: ['no-lactose'], ingredients: ['Leite e enzima lactase'] },
  ])('is absent from the lactose-free dairy %j', (texts) => {
    expect(detectIn(texts).lactose).toEqual({ presence: 'no', note: 'lactoseFreeDairy' });
  });

  it.each([
    { labels: ['no-lactose'], ingredients: ['Leite integral'] },
    { names: ['Leite sem lactose'], ingredients: ['Leite, lactase. CONTÉM LACTOSE.'] },
  ])('warns about the conflict in %j', (texts) => {
    expect(detectIn(texts).lactose).toEqual({ presence: 'yes', note: 'conflict' });
  });

  it('is present when lactase comes without a claim', () => {
    expect(detectIn({ ingredients: ['Leite, lactase'] }).lactose.presence).toBe('yes');
  });

  it('is a trace when the product may contain milk', () => {
    const { lactose } = detectIn({ ingredients: ['Cacau. Pode conter leite.'] });

    expect(lactose).toEqual({ presence: 'yes', note: 'traces' });
  });
});

describe('statements that run together', () => {
  it.each([
    'CONTÉM LACTOSE E GLÚTEN - ZERO GORDURA TRANS',
    'CONTÉM SOJA E GLÚTEN\nZERO LACTOSE',
    'CONTÉM SOJA E GLÚTEN ZERO',
    'PODE CONTER GLÚTEN - ZERO LACTOSE',
    'aveia, mel. CONTÉM AVEIA E GLÚTEN ZERO AÇÚCAR',
    'sal, glúten zero conservantes',
    'Lactose: não contém\nGlúten: contém',
    'Lactose: não contém\nGlúten',
    'Lactose: não\nGlúten: sim',
    'Lactose não Glúten sim',
    'Gordura trans 0% Glúten: contém',
    'Gordura trans 0% Glúten contém',
    'Glúten: não recomendado para celíacos',
    'barley, gluten free from nuts',
    'wheat free range eggs',
  ])('do not hide the gluten in %j', (text) => {
    expect(detectIn({ ingredients: [text] }).gluten.presence).toBe('yes');
  });

  it.each([
    'CONTÉM GLÚTEN E LACTOSE\nZERO GORDURA TRANS',
    'Iogurte com lactose zero açúcar',
    'Gorduras trans: 0\nLactose: 4,5 g',
    'Gorduras trans 0 Lactose 4,5 g',
    'Sódio 12 mg 0% Lactose (g) 4,5',
    'Iogurte, lactose zero gordura',
    'contains milk free from gluten',
  ])('do not hide the lactose in %j', (text) => {
    expect(detectIn({ names: [text] }).lactose.presence).toBe('yes');
  });

  it.each([
    'Leite Lactose Zero 1L',
    'Leite 0% Lactose 1L',
    'Leite 0% Lactose 1,5 L',
    'Iogurte 0% gordura 0% lactose 170g',
    'Iogurte Lactose Zero Morango',
    'Lactose: não contém\nGlúten: contém',
    'Glúten: sim. Lactose: não',
    'CONTÉM SOJA E GLÚTEN\nZERO LACTOSE',
    'ALÉRGICOS: NÃO CONTÉM: LACTOSE',
  ])('keep the lactose-free claim in %j', (text) => {
    expect(detectIn({ names: [text] }).lactose.presence).toBe('no');
  });
});
