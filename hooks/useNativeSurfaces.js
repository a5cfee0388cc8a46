// SKELETON
export function useNativeSurfaces() {}
