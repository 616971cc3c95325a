import axios from 'axios';

import type { ListItem } from '@/types/api';

import { API_URL, createEmailAddress } from './addresses';

type SeedItem = Pick<ListItem, 'name' | 'pricePaid'> &
  Partial<Pick<ListItem, 'barcode' | 'quantity' | 'unit' | 'lineTotal'>>;

export interface SeedPurchase {
  daysAgo?: number;
  /** An instant with an offset, instead of `daysAgo`. */
  purchasedAt?: string;
  /** "Mercado Central" in "Cuiabá" by default. */
  storeName?: string;
  storeCity?: string | null;
  /** One "Arroz" at 10.00 by default. */
  items?: SeedItem[];
}

interface AccountSeed {
  /** A new account by default. An existing one gets `purchases` and `proExpiresAt` only. */
  email?: string;
  /** The contents of the dev menu's test login of that name. */
  preset?: 'empty' | 'free' | 'pro';
  purchases?: SeedPurchase[];
  proExpiresAt?: Date | null;
}

/** Seeds an account on the server. Sign in to it with the returned `email`. */
export async function seedAccount({ email = createEmailAddress(), ...seed }: AccountSeed) {
  const response = await axios.post<{ email: string; purchaseIds: string[] }>(
    `${API_URL}/dev/accounts`,
    { email, ...seed },
  );
  return response.data;
}
