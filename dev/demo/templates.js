// SKELETON
export function addTemplates(_generator) {}
