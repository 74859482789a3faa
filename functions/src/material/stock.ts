import {
  getMaxMaterialQuantity,
  isMaterialAvailable,
  paths,
  Refusal,
  type DocumentPath,
  type Material,
  type MaterialLine,
  type MaterialPick,
  type RefusalDetails,
} from '@bulbit/domain';

import type { Transaction } from '../core/transaction';

export function getMaterialDetails({ id, name }: Material): RefusalDetails {
  return { material_id: id, name_ko: name.ko, name_en: name.en };
}

/** Refuses with `material_unavailable` and the details `material_id`, `name_ko`, `name_en`. */
export function assertInStock(material: Material, quantity: number): void {
  if (quantity > getMaxMaterialQuantity(material)) {
    throw new Refusal('material_unavailable', getMaterialDetails(material));
  }
}

export function setStock(transaction: Transaction, material: Material, stock: number): void {
  transaction.update(paths.material(material.id), {
    stock,
    is_available: isMaterialAvailable({ active: material.active, stock }),
  });
}

export function getMaterialPaths(picks: MaterialPick[]): DocumentPath<Material>[] {
  return picks.map(({ material_id }) => paths.material(material_id));
}

/** Subtracts `lines` from the stock, or refuses as `assertInStock` does. */
export async function reserveStock(transaction: Transaction, lines: MaterialLine[]): Promise<void> {
  await transaction.prefetch(getMaterialPaths(lines));
  for (const { material_id, quantity } of lines) {
    const material = await transaction.get(paths.material(material_id));
    assertInStock(material, quantity);
    setStock(transaction, material, material.stock - quantity);
  }
}

export async function releaseStock(transaction: Transaction, lines: MaterialLine[]): Promise<void> {
  await transaction.prefetch(getMaterialPaths(lines));
  for (const { material_id, quantity } of lines) {
    const material = await transaction.get(paths.material(material_id));
    setStock(transaction, material, material.stock + quantity);
  }
}
