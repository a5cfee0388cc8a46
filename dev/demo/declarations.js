// SKELETON
export function addDeclarations(_generator) {}
