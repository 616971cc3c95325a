/** The words of a list entry, in Portuguese and English. All are in normalized form. */
import type { Measure } from './quantity';

function mapWords<Value>(groups: [words: string, value: Value][]): Map<string, Value> {
  return new Map(
    groups.flatMap(([words, value]) => words.split(' ').map((word) => [word, value] as const)),
  );
}

export const NUMBER_WORDS = mapWords([
  ['um uma one', '1'],
  ['dois duas two', '2'],
  ['tres three', '3'],
  ['quatro four', '4'],
  ['cinco five', '5'],
  ['seis six', '6'],
  ['sete seven', '7'],
  ['oito eight', '8'],
  ['nove nine', '9'],
  ['dez ten', '10'],
  ['doze twelve', '12'],
  ['quinze', '15'],
  ['vinte', '20'],
  ['trinta', '30'],
]);

/** These are numbers only before a unit: "meia" is also a sock. */
export const UNIT_ONLY_NUMBER_WORDS = mapWords([
  ['meio meia half', '0.5'],
  ['a', '1'],
  ['cem', '100'],
  ['duzentos duzentas', '200'],
  ['trezentos trezentas', '300'],
  ['quatrocentos quatrocentas', '400'],
  ['quinhentos quinhentas', '500'],
]);

/** What one of each unit word amounts to. */
export const UNIT_WORDS = mapWords<Measure>([
  ['kg kgs k quilo quilos kilo kilos quilograma quilogramas', { quantity: '1', unit: 'kg' }],
  ['g gr grs grama gramas gram grams', { quantity: '1', unit: 'g' }],
  ['l lt lts litro litros liter liters litre litres', { quantity: '1', unit: 'l' }],
  ['ml mls mililitro mililitros', { quantity: '1', unit: 'ml' }],
  ['u un uns und unds unid uni unidade unidades unit units', { quantity: '1', unit: 'un' }],
  ['pc pcs pct pcts pcte cx cxs', { quantity: '1', unit: 'un' }],
  ['dz dzs duzia duzias dozen dozens', { quantity: '12', unit: 'un' }],
]);

/** These count packages only before "de": "2 garrafas térmicas" names the product itself. */
export const PACKAGE_WORD =
  /^((pacote|caixa|caixinha|lata|latinha|garrafa|pote|vidro|frasco|maco|bandeja|pack|can|bottle|jar)s?|box(es)?)$/;

/** "Pé" and "cabeça" count only these: "pé de moleque" is a product. */
export const COUNTED_PRODUCE = /^(pes? de (alface|couve|rucula)|cabecas? de (alho|repolho))\b/;

/** Product names, ranges and sums of money that only look like a quantity or a package. */
export const LITERAL_NAME =
  /^((3|tres) ?coracoes|(7|sete) ?belo|\d+ ?graos|\d+ ?estrelas|\d em 1|\d in 1|7 ?up|51|1906|\d+ (ou|a) \d+|\w+ reais|latas? de lixo|caixas? de som|potes? de (vidro|plastico))\b/;

/** A title alone on its line, apart from a date. */
export const LIST_TITLE = /^(lista d[eoa] \w+( d[eoa] \w+)?|(shopping|grocery) list)( \d+)*$/;

/** Some of these are also items ("frios"), so they are headings only above a marked list. */
export const AISLE_NAME =
  /^(acougue|bebidas|carnes|congelados|farmacia|feira|frios|higiene|hortifruti|laticinios|limpeza|mercado|mercearia|padaria|bakery|cleaning|dairy|drinks|frozen|pantry|produce)$/;
