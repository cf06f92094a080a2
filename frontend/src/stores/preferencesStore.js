import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import * as z from 'zod';
import { create } from 'zustand';

const KEY = 'units';
const MILES_ON_ROAD_SIGNS = ['US', 'GB', 'LR', 'MM'];

const localUnits = MILES_ON_ROAD_SIGNS.includes(getLocales()[0].regionCode) ? 'mi' : 'km';
const unitsSchema = z.enum(['km', 'mi']).catch(localUnits);

const usePreferencesStore = create(() => ({ units: localUnits }));

/** 'km' or 'mi'. It belongs to the device, so it outlasts signing out. */
export const useUnits = () => usePreferencesStore(({ units }) => units);

export async function restorePreferences() {
  usePreferencesStore.setState({ units: unitsSchema.parse(await AsyncStorage.getItem(KEY)) });
}

export function setUnits(units) {
  usePreferencesStore.setState({ units });
  return AsyncStorage.setItem(KEY, units);
}
