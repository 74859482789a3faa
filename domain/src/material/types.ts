import type { Category, EpochMs, LocalizedText } from '../core';
import type { MediaKey } from '../media/types';

export interface Material {
  id: string;
  name: LocalizedText;
  spec: LocalizedText;
  hint: LocalizedText;
  category: Category;
  price_krw: number;
  image_key: MediaKey;
  active: boolean;
  stock: number;
  /** `active && stock > 0`, stored so that a list needs one equality filter. */
  is_available: boolean;
  /** The prefixes under which a search finds the material. */
  search_tokens: string[];
  created_at: EpochMs;
}

/** A material in a request or an order, with the unit price that was fixed at submission. */
export interface MaterialLine {
  material_id: string;
  quantity: number;
  price_krw: number;
  name: LocalizedText;
  category: Category;
  image_key: MediaKey;
}

/** What a client sends for a line. `price_krw` is the unit price that the customer saw. */
export type MaterialPick = Pick<MaterialLine, 'material_id' | 'quantity' | 'price_krw'>;

/** A material as lists show it and as the device caches it. */
export type CatalogItem = Omit<Material, 'search_tokens'>;
