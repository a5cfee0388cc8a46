// SKELETON
export async function syncMedia(_context, _backoff) {}
