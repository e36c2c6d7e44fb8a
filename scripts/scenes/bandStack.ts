// Bands hold reflectance, up to a common factor, or nothing where there is no data. Pixel (0, 0) is the top left corner.
import { fromFile, type GeoTIFFImage } from 'geotiff';
import proj4 from 'proj4';

export type Reflectance = Record<'blue' | 'red' | 'swir1' | 'swir2', number>;

export interface BandStack {
  width: number;
  height: number;
  /** The numbers in the file of blue, red, SWIR1 and SWIR2. */
  bands?: number[];
  at(column: number, row: number): Reflectance | null;
  toLonLat(column: number, row: number): number[];
  toPixel(lon: number, lat: number): number[];
}

/** The stored value of zero reflectance. A ratio is wrong unless it is taken off. */
export const ZERO_LEVELS: Record<string, number> = {
  reflectance: 0,
  'landsat-l1': 0.1 / 0.00002,
  'landsat-l2': 0.2 / 0.0000275,
  sentinel: 1000,
};

/** Blue, red, SWIR1 and SWIR2, counted from 1, by the number of bands. */
const USUAL_BANDS: Record<number, number[]> = { 6: [1, 3, 5, 6], 12: [2, 4, 11, 12], 13: [2, 4, 12, 13] };

/** Blue, red, SWIR1 and SWIR2 by name. Landsat's numbers are left out: they differ between its satellites. */
const BAND_NAMES = [
  [/^blue$/i, /^red$/i, /^swir[ _]?(1|16)$/i, /^swir[ _]?(2|22)$/i],
  [2, 4, 11, 12].map((number) => new RegExp(`(^|[^a-z])B0?${number}($|[^a-z0-9])`, 'i')),
];

function namedBands(image: GeoTIFFImage): number[] | undefined {
  const names = Array.from({ length: image.getSamplesPerPixel() }, (_, sample) =>
    String(image.getGDALMetadata(sample)?.DESCRIPTION ?? ''),
  );
  return BAND_NAMES.map((patterns) =>
    patterns.map((pattern) => names.findIndex((name) => pattern.test(name)) + 1),
  ).find((bands) => !bands.includes(0));
}

function checkZeroLevel(image: GeoTIFFImage, band: number, zeroLevel: number): void {
  const { SCALE = 1, OFFSET = 0 } = image.getGDALMetadata(band - 1) ?? {};
  const stated = -OFFSET / SCALE;
  if (stated !== 0 && Math.abs(stated - zeroLevel) > 1)
    throw new Error(
      `Its own scale and offset put zero reflectance at ${Math.round(stated)}, and --units at ${Math.round(zeroLevel)}. Choose the units that agree.`,
    );
}

function projectionOf(code: number): string {
  if (code === 4326 || code === 3857) return `EPSG:${code}`;
  const [, half, zone] = /^32([67])(0[1-9]|[1-5]\d|60)$/.exec(String(code)) ?? [];
  if (!zone)
    throw new Error(
      'Its coordinate system is not WGS 84, WGS 84 UTM or Web Mercator. Reproject it to one of those.',
    );
  return `+proj=utm +zone=${Number(zone)} ${half === '7' ? '+south ' : ''}+datum=WGS84`;
}

export async function readBandStack(
  path: string,
  zeroLevel: number,
  chosenBands?: number[],
): Promise<BandStack> {
  const tiff = await fromFile(path).catch(() => Promise.reject(new Error('It cannot be read as a GeoTIFF.')));
  try {
    const image = await tiff.getImage();
    const count = image.getSamplesPerPixel();
    const bands = chosenBands ?? namedBands(image) ?? USUAL_BANDS[count];
    if (bands?.length !== 4 || bands.some((band) => !Number.isInteger(band) || band < 1 || band > count))
      throw new Error(
        `It has ${count} band(s). Stack blue, red, SWIR1 and SWIR2 in one file, and number them with --bands, such as --bands 2,4,6,7.`,
      );
    checkZeroLevel(image, bands[0], zeroLevel);
    const keys = image.getGeoKeys();
    const { ModelPixelScale: scale, ModelTiepoint: tie } = image.getFileDirectory();
    if (!keys || !scale || !tie)
      throw new Error('It is not placed on a north-up grid. Warp it to UTM first.');
    const grid = proj4('EPSG:4326', projectionOf(keys.ProjectedCSTypeGeoKey ?? keys.GeographicTypeGeoKey));
    // Landsat ties the centre of a pixel, not its corner.
    const shift = keys.GTRasterTypeGeoKey === 2 ? 0.5 : 0;
    const [left, top] = [tie[3] - (tie[0] + shift) * scale[0], tie[4] + (tie[1] + shift) * scale[1]];
    const rasters = (await image
      .readRasters({ samples: bands.map((band) => band - 1) })
      .catch(() =>
        Promise.reject(new Error('Its pixels cannot be read. It may be cut short, or too large: crop it.')),
      )) as ArrayLike<number>[];
    const [width, height, noData] = [image.getWidth(), image.getHeight(), image.getGDALNoData()];
    return {
      width,
      height,
      bands,
      at(column, row) {
        const stored = rasters.map((raster) => raster[row * width + column]);
        if (stored.some((value) => value === noData || !(value > zeroLevel))) return null;
        const [blue, red, swir1, swir2] = stored.map((value) => value - zeroLevel);
        return { blue, red, swir1, swir2 };
      },
      toLonLat: (column, row) => grid.inverse([left + column * scale[0], top - row * scale[1]]),
      toPixel(lon, lat) {
        const [x, y] = grid.forward([lon, lat]);
        return [(x - left) / scale[0], (top - y) / scale[1]];
      },
    };
  } finally {
    await tiff.close();
  }
}
