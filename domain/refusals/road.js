export const roadRefusals = {};
