// SKELETON
export function addEvents(_generator) {}
