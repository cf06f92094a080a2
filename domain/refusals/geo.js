export const geoRefusals = {
  no_route: [422, 'No drivable route between these points'],
};
