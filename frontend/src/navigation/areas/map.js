export const mapArea = {};
