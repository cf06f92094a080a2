export const editorArea = {};
