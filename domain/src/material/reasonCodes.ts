export type MaterialReasonCode = 'material_unavailable' | 'material_price_changed' | 'stock_out_of_range';
