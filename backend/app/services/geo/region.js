import { Refusal } from '#domain/refusal.js';

export function readRegion(ctx) {
  const region = ctx.geo.region();
  if (!region) throw new Refusal('no_region');
  return region;
}
