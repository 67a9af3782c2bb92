const KM_PER_DEGREE = 111;

/** The distance between two `{ latitude, longitude }`, on a flat map, which is enough in India. */
export function kmBetween(a, b) {
  const east = (a.longitude - b.longitude) * Math.cos((a.latitude * Math.PI) / 180);
  return Math.hypot(a.latitude - b.latitude, east) * KM_PER_DEGREE;
}
