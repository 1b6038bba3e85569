export { readAmount } from './amount';
export { readPayoutRef } from './payoutRef';
