// Stands in for react-native-maps: plain views with the same props, and a camera that takes notes.
import { useImperativeHandle } from 'react';
import { View } from 'react-native';

export const camera = {
  fitToCoordinates: jest.fn(),
  animateCamera: jest.fn(),
  getCamera: async () => ({ zoom: 10 }),
};

export const PROVIDER_GOOGLE = 'google';
export const Marker = View;
export const Polyline = View;

export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => camera);
  return <View {...props} />;
}
