import {
  createMaterialSearchTokens,
  isMaterialAvailable,
  paths,
  saveMaterialContract,
  type Material,
} from '@bulbit/domain';
import { isEqual } from 'es-toolkit';

import { defineCallable } from '../core/callable';
import { runTransaction } from '../core/transaction';
import { attachMedia } from '../media/attachMedia';
import { logOperatorAction } from '../operator/logOperatorAction';

export const saveMaterial = defineCallable(saveMaterialContract, ({ initial_stock, ...fields }, context) =>
  runTransaction(context, async (transaction) => {
    const path = paths.material(fields.id);
    const stored = await transaction.find(path);
    const stock = stored?.stock ?? initial_stock;
    const material: Material = {
      ...fields,
      stock,
      is_available: isMaterialAvailable({ active: fields.active, stock }),
      search_tokens: createMaterialSearchTokens(fields),
      created_at: stored?.created_at ?? transaction.now,
    };
    if (isEqual(material, stored)) return material;

    // A replaced picture is not deleted, because the lines of requests and orders still show it.
    if (fields.image_key !== stored?.image_key) {
      await attachMedia(transaction, {
        keys: [fields.image_key],
        ownerId: context.user.id,
        kind: 'material',
      });
    }
    transaction.set(path, material);
    logOperatorAction(transaction, context.user, {
      kind: 'save_material',
      targetId: material.id,
      reason: material.name[context.user.language],
    });
    return material;
  }),
);
