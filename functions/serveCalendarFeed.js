// SKELETON
export function createServeCalendarFeedHandler(_dependencies) {
  return (_request, response) => response.sendStatus(404);
}
