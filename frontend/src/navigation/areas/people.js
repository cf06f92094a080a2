export const peopleArea = {};
