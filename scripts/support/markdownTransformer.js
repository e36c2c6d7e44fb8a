// Lets the app import the manual: Metro parses each Markdown page as it bundles, so no parser ships.
const { getDefaultConfig } = require('expo/metro-config');
const { lexer } = require('marked');

const upstream = require(getDefaultConfig(`${__dirname}/../..`).transformer.babelTransformerPath);

const withoutSource = (key, value) => (key === 'raw' ? undefined : value);

module.exports = {
  ...upstream,
  transform(file) {
    if (!file.filename.endsWith('.md')) return upstream.transform(file);
    return upstream.transform({
      ...file,
      src: `module.exports = ${JSON.stringify(lexer(file.src), withoutSource)};`,
    });
  },
};
