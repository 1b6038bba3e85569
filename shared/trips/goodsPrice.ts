/** Returns what the traveler pays in the shop for all units of a request or a deal, in minor units. */
export function computeGoodsPrice({ itemPrice, quantity }: { itemPrice: number; quantity: number }): number {
  return itemPrice * quantity;
}
