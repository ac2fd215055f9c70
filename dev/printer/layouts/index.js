import { CHAIN_RECEIPTS } from "./chains/index.js";
import { RECEIPTS } from "./receipts.js";
import { RETAIL_RECEIPTS } from "./retail/index.js";
import { SHOP_RECEIPTS } from "./shops/index.js";

export { HELD_OUT_RECEIPTS } from "./held-out/index.js";
export { SCREENS } from "./screens.js";
export const PRACTICE_RECEIPTS = { ...RECEIPTS, ...RETAIL_RECEIPTS, ...SHOP_RECEIPTS, ...CHAIN_RECEIPTS };
