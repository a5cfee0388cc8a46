// SKELETON
export function buildLink(routeName, _params) {
  return `alidade://${routeName}`;
}
