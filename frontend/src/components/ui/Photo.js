import { Image } from 'expo-image';
import { useMemo } from 'react';
import { photoSource } from '../../services/http.js';

/** A photo from the server by its `url`, or one that is still on this device by its `uri`. */
export function Photo({ url, uri, thumbnail, label = '', fit = 'cover', ...props }) {
  // In the browser expo-image fetches again whenever the source is another object.
  const source = useMemo(
    () => (uri ? { uri } : photoSource(url, { thumbnail })),
    [url, uri, thumbnail],
  );
  return (
    <Image
      source={source}
      recyclingKey={source.uri}
      accessibilityLabel={label}
      contentFit={fit}
      {...props}
    />
  );
}
