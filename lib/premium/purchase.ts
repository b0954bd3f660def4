import * as v from 'valibot';

export const purchaseSchema = v.object({
  premium: v.boolean(),
  productId: v.string(),
  verifiedAt: v.nullable(v.pipe(v.string(), v.isoTimestamp())),
});

export type Purchase = v.InferOutput<typeof purchaseSchema>;

export const NO_PURCHASE: Purchase = { premium: false, productId: '', verifiedAt: null };
