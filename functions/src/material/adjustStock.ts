import {
  adjustStockContract,
  materialStockSchema,
  paths,
  Refusal,
  type DocumentPath,
  type EpochMs,
} from '@bulbit/domain';

import { defineCallable } from '../core/callable';
import { findOwnedDocument } from '../core/ownership';
import { runTransaction } from '../core/transaction';
import { logOperatorAction } from '../operator/logOperatorAction';
import { setStock } from './stock';

interface StockAdjustment {
  id: string;
  material_id: string;
  operator_id: string;
  delta: number;
  created_at: EpochMs;
}

export const adjustStock = defineCallable(adjustStockContract, (input, context) =>
  runTransaction(context, async (transaction) => {
    const path: DocumentPath<StockAdjustment> = `stock_adjustments/${input.id}`;
    const material = await transaction.get(paths.material(input.material_id));
    const isRepeated = (await findOwnedDocument(transaction, path, 'operator_id', context.user)) !== null;
    if (isRepeated) return { stock: material.stock };

    const stock = material.stock + input.delta;
    if (!materialStockSchema.safeParse(stock).success) {
      throw new Refusal('stock_out_of_range', { stock: material.stock });
    }
    setStock(transaction, material, stock);
    transaction.set(path, { ...input, operator_id: context.user.id, created_at: transaction.now });
    logOperatorAction(transaction, context.user, {
      kind: 'adjust_stock',
      targetId: material.id,
      reason: `${material.name[context.user.language]}: ${material.stock} → ${stock}`,
    });
    return { stock };
  }),
);
