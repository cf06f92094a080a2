export const takesLongLinks = () => !window.matchMedia('(pointer: coarse)').matches;

// expo-linking would leave the page, and the next part's link is on it.
export const openNavigationLink = async (url) => window.open(url, '_blank', 'noopener');
