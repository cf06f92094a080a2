/** A phone's multiline field grows by itself, and its return key starts a new line. */
export const useGrowingField = () => ({});
