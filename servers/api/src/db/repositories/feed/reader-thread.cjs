// A thread does not inherit the TypeScript loader on Node 20. Its CommonJS form needs no further
// thread, as the ES module form would.
const { require: requireTypeScript } = require('tsx/cjs/api');
const { workerData } = require('piscina');

const { openFeedReader } = requireTypeScript('./feed-reader.ts', __filename);

module.exports = openFeedReader(workerData.databaseFile).find;
