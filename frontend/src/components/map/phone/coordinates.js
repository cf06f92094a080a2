export const toCoordinate = ({ lat, lon }) => ({ latitude: lat, longitude: lon });

export const toPoint = ({ latitude, longitude }) => ({ lat: latitude, lon: longitude });
