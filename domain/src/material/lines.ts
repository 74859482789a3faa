import { LIMITS } from '../core';
import type { CatalogItem, Material, MaterialLine, MaterialPick } from './types';

/** Computes the stored `is_available` flag. Every write of `active` or `stock` updates it. */
export function isMaterialAvailable({ active, stock }: Pick<Material, 'active' | 'stock'>): boolean {
  return active && stock > 0;
}

/** Returns the largest quantity that one line of `material` can have. */
export function getMaxMaterialQuantity(material: Pick<Material, 'active' | 'stock'>): number {
  return material.active ? Math.min(material.stock, LIMITS.quantity) : 0;
}

export function createMaterialLine(material: CatalogItem, quantity: number): MaterialLine {
  const { id, price_krw, name, category, image_key } = material;
  return { material_id: id, quantity, price_krw, name, category, image_key };
}

export function getMaterialsTotal(lines: readonly Pick<MaterialLine, 'price_krw' | 'quantity'>[]): number {
  return lines.reduce((total, line) => total + line.price_krw * line.quantity, 0);
}

export function getMaterialsQuantity(lines: readonly Pick<MaterialLine, 'quantity'>[]): number {
  return lines.reduce((total, line) => total + line.quantity, 0);
}

export function getMaterialPick({ material_id, quantity, price_krw }: MaterialLine): MaterialPick {
  return { material_id, quantity, price_krw };
}

/** Replaces or appends the line of `line.material_id`. A `quantity` of 0 removes it. */
export function setMaterialLine(lines: readonly MaterialLine[], line: MaterialLine): MaterialLine[] {
  const isSameMaterial = (other: MaterialLine): boolean => other.material_id === line.material_id;
  if (line.quantity === 0) return lines.filter((other) => !isSameMaterial(other));
  if (!lines.some(isSameMaterial)) return [...lines, line];
  return lines.map((other) => (isSameMaterial(other) ? line : other));
}

export interface MaterialChange {
  kind: 'unavailable' | 'price' | 'quantity';
  previous: MaterialLine;
  current: MaterialLine | null;
}

/** Returns the available lines at the prices and within the stock of `materials`, and what differs. */
export function reconcileMaterialLines(
  lines: readonly MaterialLine[],
  materials: readonly CatalogItem[],
): { lines: MaterialLine[]; changes: MaterialChange[] } {
  const currentLines: MaterialLine[] = [];
  const changes: MaterialChange[] = [];
  for (const previous of lines) {
    const material = materials.find(({ id }) => id === previous.material_id);
    if (!material || !isMaterialAvailable(material)) {
      changes.push({ kind: 'unavailable', previous, current: null });
      continue;
    }
    const quantity = Math.min(previous.quantity, getMaxMaterialQuantity(material));
    const current = createMaterialLine(material, quantity);
    currentLines.push(current);
    if (current.price_krw !== previous.price_krw) changes.push({ kind: 'price', previous, current });
    if (current.quantity !== previous.quantity) changes.push({ kind: 'quantity', previous, current });
  }
  return { lines: currentLines, changes };
}

/** Tells whether `lines` is within its limit with a line for `materialId`. */
export function canHoldMaterial(lines: readonly MaterialLine[], materialId: string): boolean {
  return lines.length < LIMITS.materialLineCount || lines.some((line) => line.material_id === materialId);
}

export function getLineQuantity(lines: readonly MaterialLine[], materialId: string): number {
  return lines.find((line) => line.material_id === materialId)?.quantity ?? 0;
}

export function subtractMaterialLines(
  lines: readonly MaterialLine[],
  subtracted: readonly MaterialLine[],
): MaterialLine[] {
  return lines
    .map((line) => ({ ...line, quantity: line.quantity - getLineQuantity(subtracted, line.material_id) }))
    .filter((line) => line.quantity > 0);
}
