/** A phone's bundle holds every module already. */
export const importLater = (importModule) => importModule();
