// SKELETON
export const mailComposer = {};
