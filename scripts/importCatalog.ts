import { createHash } from 'node:crypto';

import {
  categorySchema,
  saveMaterialContract,
  uploadMediaContract,
  type Contract,
  type ContractInput,
  type ContractOutput,
  type Material,
} from '@bulbit/domain';
import { z } from 'zod';

/** One item of a catalog file. `stock` applies only when the item is new. */
const entrySchema = z.object({
  id: z.string(),
  name_ko: z.string(),
  name_en: z.string(),
  spec_ko: z.string(),
  spec_en: z.string(),
  hint_ko: z.string(),
  hint_en: z.string(),
  category: categorySchema,
  price_krw: z.number(),
  stock: z.number().default(0),
  active: z.boolean().default(true),
});

const fieldsSchema = saveMaterialContract.input.omit({ image_key: true });

const catalogSchema = z
  .array(
    entrySchema
      .transform(({ stock, ...entry }): z.input<typeof fieldsSchema> => ({
        ...entry,
        name: { ko: entry.name_ko, en: entry.name_en },
        spec: { ko: entry.spec_ko, en: entry.spec_en },
        hint: { ko: entry.hint_ko, en: entry.hint_en },
        initial_stock: stock,
      }))
      .pipe(fieldsSchema),
  )
  .refine((entries) => new Set(entries.map(({ id }) => id)).size === entries.length, 'id must be unique');

export interface CatalogSource {
  /** The parsed JSON of the catalog file. */
  entries: unknown;
  readPicture(id: string): Promise<Buffer>;
}

type CallAsOperator = <C extends Contract>(
  contract: C,
  input: ContractInput<C>,
) => Promise<ContractOutput<C>>;

/** Formats a hash of `picture` as a version 8 UUID, so that a second run uploads nothing new. */
function getUploadId(picture: Buffer): string {
  const hash = createHash('sha256').update(picture).digest('hex');
  return hash.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

/** Validates every entry, then creates or updates the materials in the order in which lists show them. */
export async function importCatalog(source: CatalogSource, call: CallAsOperator): Promise<Material[]> {
  const parsed = catalogSchema.safeParse(source.entries);
  if (!parsed.success) throw new Error(`The catalog is invalid:\n${z.prettifyError(parsed.error)}`);

  const materials: Material[] = [];
  for (const fields of parsed.data) {
    const picture = await source.readPicture(fields.id);
    const { key } = await call(uploadMediaContract, {
      id: getUploadId(picture),
      kind: 'material',
      base64: picture.toString('base64'),
    });
    materials.push(await call(saveMaterialContract, { ...fields, image_key: key }));
  }
  return materials;
}
