import Constants from 'expo-constants';

export const SERVER_URL = Constants.expoConfig.extra.serverUrl;
