// SKELETON
export function addWork(_generator) {}
