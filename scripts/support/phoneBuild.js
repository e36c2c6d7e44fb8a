// A phone has no map at all without a Mapbox token, and a user in the field cannot get one.
const WITHOUT_MAP = '--without-map';

const NO_TOKEN = `This release build would have no map: EXPO_PUBLIC_MAPBOX_TOKEN is not set.
Put a public token in .env.local, as docs/phones.md describes, or add ${WITHOUT_MAP} to build without one.`;
const NOT_PUBLIC =
  'EXPO_PUBLIC_MAPBOX_TOKEN must be a public token, which starts with pk. Anyone with the app can read it.';

/** Why a phone build with these arguments and this token must not start, or null. */
function phoneBuildProblem(args, token) {
  if (token) return token.startsWith('pk.') ? null : NOT_PUBLIC;
  const debug = args.some((arg) => /^(--(variant|configuration)=)?debug$/i.test(arg));
  return debug || args.includes(WITHOUT_MAP) ? null : NO_TOKEN;
}

module.exports = { phoneBuildProblem, WITHOUT_MAP };
