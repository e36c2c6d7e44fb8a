import { strToU8, zipSync } from 'fflate';

import { bytesSource } from '@/storage/media/projectFiles';

export const kmlFile = (content) => ({
  name: 'map.kml',
  ...bytesSource(typeof content === 'string' ? strToU8(content) : content),
});

/** With an undeclared prefix, as desktop GIS programs write. */
export const kml = (body) => `<kml><Document xsi:schemaLocation="a b">${body}</Document></kml>`;

export const kmz = (body, files = {}, level: 0 | 1 = 1) =>
  zipSync({ 'doc.kml': strToU8(kml(body)), ...files }, { level });

export const kmlPoint = (at, more = '') =>
  `<Placemark>${more}<Point><coordinates>${at}</coordinates></Point></Placemark>`;

const BOX = '<north>-30.7</north><south>-30.8</south><west>121.4</west><east>121.5</east>';

export const kmlOverlay = (href, box = BOX) =>
  `<GroundOverlay><Icon><href>${href}</href></Icon><LatLonBox>${box}</LatLonBox></GroundOverlay>`;
