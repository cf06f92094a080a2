export const membershipRefusals = {};
