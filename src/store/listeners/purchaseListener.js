export function startPurchaseListener() {}
