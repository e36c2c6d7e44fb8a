// What one KML or KMZ may hold, besides the counts in records/limits.ts. Within these, an import fits in a
// 512 MB heap, and each shape fits in an archive.
const MB = 2 ** 20;
const SPLIT = 'Split it, or clip it to your area.';
const SIMPLIFY = 'Simplify that shape, or split it into its parts.';

const LIMITS = {
  kmlBytes: { most: 50 * MB, refusal: `It has over 50 MB of KML. ${SPLIT}` },
  kmzBytes: { most: 200 * MB, refusal: `It unpacks to over 200 MB. ${SPLIT}` },
  depth: { most: 100, refusal: 'It is nested deeper than 100. Flatten its folders.' },
  vertices: { most: 2e6, refusal: `It has over 2,000,000 vertices. ${SPLIT}` },
  elementLetters: { most: 8e6, refusal: `One of its placemarks takes over 8 MB. ${SIMPLIFY}` },
  shapeVertices: { most: 500_000, refusal: `One of its placemarks has over 500,000 vertices. ${SIMPLIFY}` },
  overlays: { most: 1000, refusal: `It has over 1,000 ground overlays. ${SPLIT}` },
  /** The map unpacks a picture anew for each overlay, at four bytes a pixel. */
  overlayPixels: {
    most: 120e6,
    refusal: 'Its ground overlays add up to over 120 megapixels. Shrink them, or use fewer.',
  },
} as const;

/** Refuses the file if `amount` is over the limit. */
export function checkLimit(limit: keyof typeof LIMITS, amount: number): void {
  if (amount > LIMITS[limit].most) throw new Error(LIMITS[limit].refusal);
}
