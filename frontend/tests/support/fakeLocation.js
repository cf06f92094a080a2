// Stands in for both expo-location and expo-task-manager, with the calls and errors of their source.
import { AppState } from 'react-native';

export const { Accuracy, ActivityType } = jest.requireActual('expo-location');

const tasks = new Map();

export const phone = {
  granted: true,
  /** The running task's `{name, options}`, or null. */
  running: null,

  /** Hands a fix to the task, as the system does. */
  deliver({ lat = 42.5, lon = 1.5, timestamp = Date.now() } = {}) {
    const coords = { latitude: lat, longitude: lon, heading: 90, speed: 20 };
    return phone.call({ data: { locations: [{ coords, timestamp }] }, error: null });
  },

  call: (body) => [...tasks.values()][0](body),
};

export const defineTask = (name, task) => tasks.set(name, task);

export const getForegroundPermissionsAsync = async () => ({ granted: phone.granted });

export const requestForegroundPermissionsAsync = () => getForegroundPermissionsAsync();

export const hasStartedLocationUpdatesAsync = async () => phone.running !== null;

export async function startLocationUpdatesAsync(name, options) {
  if (!phone.granted || !tasks.has(name)) throw new Error('Not authorized');
  if (AppState.currentState !== 'active') throw new Error('Cannot start from the background');
  phone.running = { name, options };
}

export async function stopLocationUpdatesAsync() {
  if (!phone.running) throw new Error('Task not found');
  phone.running = null;
}
