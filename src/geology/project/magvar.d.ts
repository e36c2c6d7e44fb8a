// The package ships no types.
declare module 'magvar' {
  export const MODEL_EPOCH: number;
  export const MODEL_VALID_UNTIL: number;
  /** Degrees, and the total strength in nanotesla. */
  export function magneticField(
    lat: number,
    lon: number,
    heightKm: number,
    when: Date | number,
  ): { declination: number; f: number; decimalYear: number };
}
