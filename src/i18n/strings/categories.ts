import { defineStrings } from '@/i18n/defineStrings';
import type { Category } from '@/types/api';

export const categories = defineStrings<Record<Category, string>>({
  'pt-BR': {
    produce: 'Hortifrúti',
    meat: 'Carnes e peixes',
    dairy: 'Laticínios e ovos',
    bakery: 'Padaria',
    pantry: 'Mercearia',
    snacks: 'Doces e salgadinhos',
    frozen: 'Congelados',
    beverages: 'Bebidas',
    cleaning: 'Limpeza',
    personal_care: 'Higiene e beleza',
    pet: 'Pet',
    other: 'Outros',
  },
  en: {
    produce: 'Fruit and vegetables',
    meat: 'Meat and fish',
    dairy: 'Dairy and eggs',
    bakery: 'Bakery',
    pantry: 'Pantry',
    snacks: 'Sweets and snacks',
    frozen: 'Frozen',
    beverages: 'Drinks',
    cleaning: 'Cleaning',
    personal_care: 'Personal care',
    pet: 'Pet',
    other: 'Other',
  },
});
