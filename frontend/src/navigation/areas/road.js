export const roadArea = {};
