import { readFile } from 'node:fs/promises';

import type { Material, User } from '@bulbit/domain';

import { importCatalog } from '../../scripts/importCatalog';
import { renderMaterialPicture } from '../catalog/renderPicture';
import type { Controls } from '../functions/controls';

const CATALOG_URL = new URL('../catalog/materials.json', import.meta.url);
const SAMPLE_STOCK = 40;

/** Loads the sample catalog with its pictures. */
export async function seedCatalog(controls: Controls, operator: Pick<User, 'id'>): Promise<Material[]> {
  const items = JSON.parse(await readFile(CATALOG_URL, 'utf8')) as object[];
  const entries = items.map((item) => ({ ...item, stock: SAMPLE_STOCK }));
  return importCatalog({ entries, readPicture: renderMaterialPicture }, (contract, input) =>
    controls.call(operator, contract, input),
  );
}
