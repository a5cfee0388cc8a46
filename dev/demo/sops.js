// SKELETON
export function addSops(_generator) {}
