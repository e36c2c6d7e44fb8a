// Colours as "#RRGGBB". Contrast is WCAG 2's. A difference is the distance in OKLab times 100, of which
// about 2 can just be seen.

/** Machado, Oliveira and Fernandes (2009), at full severity, on linear RGB. */
const SIMULATIONS = {
  normal: [
    [1, 0, 0],
    [0, 1, 0],
    [0, 0, 1],
  ],
  protan: [
    [0.152286, 1.052583, -0.204868],
    [0.114503, 0.786281, 0.099216],
    [-0.003882, -0.048116, 1.051998],
  ],
  deutan: [
    [0.367322, 0.860646, -0.227968],
    [0.280085, 0.672501, 0.047413],
    [-0.01182, 0.04294, 0.968881],
  ],
  tritan: [
    [1.255528, -0.076749, -0.178779],
    [-0.078411, 0.930809, 0.147602],
    [0.004733, 0.691367, 0.3039],
  ],
};
const TO_CONES = [
  [0.4122214708, 0.5363325363, 0.0514459929],
  [0.2119034982, 0.6806995451, 0.1073969566],
  [0.0883024619, 0.2817188376, 0.6299787005],
];
const TO_OKLAB = [
  [0.2104542553, 0.793617785, -0.0040720468],
  [1.9779984951, -2.428592205, 0.4505937099],
  [0.0259040371, 0.7827717662, -0.808675766],
];

export const VISIONS = Object.keys(SIMULATIONS);

const times = (matrix, vector) =>
  matrix.map((row) => row.reduce((sum, each, at) => sum + each * vector[at], 0));

const linear = (hex) =>
  [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));

export function contrast(a, b) {
  const [dark, light] = [a, b]
    .map((hex) => times([[0.2126, 0.7152, 0.0722]], linear(hex))[0])
    .sort((x, y) => x - y);
  return (light + 0.05) / (dark + 0.05);
}

/** Between the two colours that look most alike. */
export function leastDifference(colors, vision) {
  const seen = colors.map((hex) => {
    const rgb = times(SIMULATIONS[vision], linear(hex)).map((part) => Math.min(1, Math.max(0, part)));
    return times(TO_OKLAB, times(TO_CONES, rgb).map(Math.cbrt));
  });
  const apart = (a, b) => 100 * Math.hypot(a[0] - b[0], a[1] - b[1], a[2] - b[2]);
  return Math.min(...seen.flatMap((a, at) => seen.slice(0, at).map((b) => apart(a, b))));
}
