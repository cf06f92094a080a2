export const programArea = {};
