import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

/** Whether a Google Maps link can be counted on to open somewhere that takes nine waypoints. */
export const takesLongLinks = () => Platform.OS === 'android';

export const openNavigationLink = (url) => openURL(url);
