// The words that headings are made of, by the term that each stands for: in lower case, without accents.
// Plurals and words run together (HOLEID, XCOLLAR) need no entry. A star stands for any ending.
const WORDS_OF_TERM = {
  hole: 'hole drillhole borehole bore boring bh dh ddh well loca sondeo sondaje taladro pozo barreno perforacion furo sondagem sondage forage trou bohrung скважин* скв',
  collar: 'collar wellhead boca collet устье устья',
  point: 'point pt station stn outcrop waypoint wpt punto estacion ponto afloramento точка точки',
  site: 'site',
  locality: 'locality location loc stop',
  sample: 'sample samp smp muestra amostra echantillon probe проба пробы',
  assay: 'assay',
  id: 'id ident* ref',
  name: 'name nombre nome nom label имя название',
  code: 'code cod codigo abbr* код',
  number: 'no nr num number numero nro номер',
  count: 'count cnt qty',

  lat: 'lat latit* широта',
  lon: 'lon long lng longitude долгота',
  /** Spanish for both longitude and length. */
  longitud: 'longitud',
  east: 'e east easting este leste est rechtswert восток',
  north: 'n north northing norte nord hochwert север',
  south: 's south sur sul sud',
  west: 'w west oeste ouest',
  x: 'x х',
  y: 'y у',
  z: 'z',
  elevation: 'elev elev* ele rl cota altitud* altura height hohe отметка высота',
  level: 'level gl',
  ground: 'ground surface topo',
  /** Altitude or alteration. */
  alt: 'alt',
  horizontal: 'horiz*',
  vertical: 'vert vertical zenith зенит*',
  error: 'error err accuracy acc precision uncertainty sd',
  source: 'source',
  zone: 'zone zona huso fuso зона',
  hemisphere: 'hemi hemis*',
  system: 'crs srs srid epsg system sys projection proj',
  datum: 'datum',
  grid: 'grid gn',
  true: 'true geographic tn',
  magnetic: 'mag magn magnetic* mn',
  local: 'local mine',

  from: 'from top start begin desde von от',
  to: 'to base bottom bot hasta ate bis до',
  end: 'end fin',
  final: 'final',
  depth: 'depth dep dpth md prof profund* profondeur tiefe teufe глубина',
  distance: 'distance dist',
  length: 'length len largo longueur comprimento длина',
  total: 'total tot max maximum',
  eoh: 'eoh td fdep',
  planned: 'planned plan proposed',
  interval: 'interval int',
  unit: 'unit uom unidad',
  survey: 'survey surv downhole',

  azimuth: 'az azi azm azim azimut azimuth azim* bearing brg азимут',
  dip: 'dip buzamiento manteo merg mergulho pendage падения',
  inclination: 'inc incl inclin* наклон*',
  direction: 'dir direction direccion direcao',
  /** Dip direction or decimal degrees. */
  dd: 'dd ddir ddr',
  quadrant: 'quad quadrant',
  strike: 'strike rumbo простирани*',
  trend: 'trend',
  plunge: 'plunge',
  alpha: 'alpha alfa tca',
  beta: 'beta',
  axis: 'axis',
  line: 'line lineation',
  orientation: 'orientation ori',
  confidence: 'confidence conf reliability',

  core: 'core',
  run: 'run',
  recovery: 'recovery rec recov recup* prec',
  recovered: 'recovered',
  solid: 'solid',
  pieces: 'piece stick',
  sum: 'sum',
  intact: 'intact',
  tcr: 'tcr',
  scr: 'scr srec coresrec',
  rqd: 'rqd',
  fracture: 'fracture frac fract fractura break',

  structure: 'structure struct struc feature defect discontinuity plane estructura estrutura',
  type: 'type tipo kind тип',
  vein: 'vein',
  joint: 'joint',
  condition: 'condition cond',
  thickness: 'thickness thick',
  width: 'width aperture',
  density: 'density',
  roughness: 'roughness rough',
  infill: 'infill* fill filling',

  lithology: 'lith litho lithology lith* lit lito litol* литология',
  rock: 'rock rx roca rocha roche gestein порода породы',
  geology: 'geol geolog* formation strat strata stratig* facies domain',
  mineralization: 'mineraliz* mineralis*',
  mineralogy: 'mineralogy mineral',
  /** Mineral, minimum or minutes. */
  min: 'min minute',
  alteration: 'alterat* alterac* altn',
  weathering: 'weath weatheri* weathered wth',
  strength: 'strength hardness',
  class: 'class',
  1: '1 main primary major dominant',
  2: '2 second secondary minor',
  3: '3 third',
  description: 'desc descr* описание',
  notes: 'note comment remark observa* obs comentario примечание',
  meaning: 'meaning definition',
  field: 'field category list table',
  weight: 'weight wt mass peso',
  bag: 'bag',
  lab: 'lab laboratory',
  dispatch: 'dispatch* despatch* sent',
  status: 'status',
  date: 'date fecha year time',

  /** These make a column something that the app does not keep, whatever else its heading says. */
  other:
    'water groundwater gw swl antenna stickup ellipsoid* geologist geologo geologue lithium casing screen bedrock overburden precollar parent previous next toe target mid offset diff delta change dev deviation avg mean method by per freq frequency color colour texture tvd apparent mils mechanical project company',
  /** These change nothing. */
  filler:
    'of the in de del da do du la coord* coor pos position value val angle angulo угол decimal dec gps actual surveyed measured drill drilled drilling logged natural rhr',
};

const ENTRIES = Object.entries(WORDS_OF_TERM).flatMap(([term, words]) =>
  words.split(' ').map((word): [string, string] => [word, term]),
);
const TERMS = new Map(ENTRIES);
const STEMS = ENTRIES.filter(([word]) => word.endsWith('*'));

export function termOfWord(word: string): string | undefined {
  return (
    TERMS.get(word) ??
    (word.length > 3 && word.endsWith('s') ? TERMS.get(word.slice(0, -1)) : undefined) ??
    TERMS.get(`${word}*`)
  );
}

export function termOfStem(word: string): string | undefined {
  return STEMS.find(([stem]) => word.startsWith(stem.slice(0, -1)))?.[1];
}
