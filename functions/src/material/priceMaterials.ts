import { createMaterialLine, paths, Refusal, type MaterialLine, type MaterialPick } from '@bulbit/domain';

import type { Reader } from '../core/database';
import { assertInStock, getMaterialDetails } from './stock';

/** Refuses an unavailable material, and a `price_krw` that differs from the catalog's. */
export async function priceMaterials(reader: Reader, picks: MaterialPick[]): Promise<MaterialLine[]> {
  const lines: MaterialLine[] = [];
  for (const { material_id, quantity, price_krw } of picks) {
    const material = await reader.get(paths.material(material_id));
    assertInStock(material, quantity);
    if (material.price_krw !== price_krw) {
      throw new Refusal('material_price_changed', getMaterialDetails(material));
    }
    lines.push(createMaterialLine(material, quantity));
  }
  return lines;
}
