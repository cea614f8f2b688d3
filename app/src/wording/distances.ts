const REGIONS_WITH_MILES = ['US', 'GB', 'LR', 'MM'];
const METRES_IN_A_MILE = 1609.344;
const METRES_IN_A_FOOT = 0.3048;

const toTens = (count: number): number => Math.max(10, Math.round(count / 10) * 10);

const roughly = (count: number): string =>
  String(Number(count.toFixed(count < 10 ? 1 : 0))).replace(/\B(?=\d{3}$)/, ',');

/** "400 m" or "1.2 km", or feet and miles in a region whose road signs have miles. */
export function wordDistance(metres: number, region: string | undefined): string {
  if (!REGIONS_WITH_MILES.includes(region ?? ''))
    return toTens(metres) < 1000 ? `${toTens(metres)} m` : `${roughly(metres / 1000)} km`;
  const miles = metres / METRES_IN_A_MILE;
  return miles < 0.1 ? `${toTens(metres / METRES_IN_A_FOOT)} ft` : `${roughly(miles)} mi`;
}
