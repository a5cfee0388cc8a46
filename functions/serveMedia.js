// SKELETON
export function createServeMediaHandler(_dependencies) {
  return (_request, response) => response.sendStatus(404);
}
