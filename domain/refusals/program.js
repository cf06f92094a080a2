export const programRefusals = {};
