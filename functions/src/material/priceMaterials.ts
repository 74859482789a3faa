import type { MaterialLine } from '@bulbit/domain';
import type { Reader } from '../core/database';

// PENDING: its owner replaces this body.
/** Refuses an unavailable material, and a `price_krw` that differs from the catalog's. */
export async function priceMaterials(
  reader: Reader,
  picks: Pick<MaterialLine, 'material_id' | 'quantity' | 'price_krw'>[],
): Promise<MaterialLine[]> {
  return [];
}
