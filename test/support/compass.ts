// What a phone's sensors read when it lies on a plane, built from the plane's own lines.
const sin = (deg) => Math.sin((deg * Math.PI) / 180);
const cos = (deg) => Math.cos((deg * Math.PI) / 180);
const mix = (a, p, b, q) => a.map((_, index) => a[index] * p + b[index] * q);

/** At no spin the top edge points down the dip. `under` is against an overhang. Android's signs, in g. */
export function lyingOn(dipDir, dip, { spin = 0, under = false, inclination = -60, strength = 55 } = {}) {
  const side = under ? -1 : 1;
  const downDip = [sin(dipDir) * cos(dip), cos(dipDir) * cos(dip), -sin(dip)];
  const strike = [cos(dipDir), -sin(dipDir), 0];
  const normal = [sin(dipDir) * sin(dip), cos(dipDir) * sin(dip), cos(dip)];
  const axes = [
    mix(strike, side * cos(spin), downDip, side * sin(spin)),
    mix(strike, -sin(spin), downDip, cos(spin)),
    normal.map((part) => side * part),
  ];
  const seen = (vector) => {
    const [x, y, z] = axes.map((axis) => axis.reduce((sum, part, index) => sum + part * vector[index], 0));
    return { x, y, z };
  };
  return {
    up: seen([0, 0, 1]),
    fieldMicrotesla: seen([0, strength * cos(inclination), -strength * sin(inclination)]),
  };
}
