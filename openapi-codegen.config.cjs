/** @type {import('@rtk-query/codegen-openapi').ConfigFile} */
module.exports = {
  schemaFile: './server/openapi.json',
  apiFile: './api/http/base-api.ts',
  apiImport: 'baseApi',
  outputFile: './api/generated.ts',
  exportName: 'api',
  hooks: { queries: false, lazyQueries: false, mutations: true },
  encodePathParams: true,
  useUnknown: true,
  // A dry run is a POST that changes nothing.
  endpointOverrides: [{ pattern: /^(preview|check)/, type: 'query' }],
};
