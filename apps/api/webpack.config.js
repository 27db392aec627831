const path = require('node:path');
const nodeExternals = require('webpack-node-externals');

// Workspace packages export TypeScript source, so they are bundled. So are those of `packagePatterns`.
// Everything else stays external.
function buildExternals(packagePatterns) {
  return nodeExternals({
    allowlist: [/^@toeboard\//, ...packagePatterns],
    additionalModuleDirs: [path.resolve(__dirname, '../../node_modules')],
  });
}

const commonConfig = {
  mode: 'none',
  target: 'node',
  devtool: 'source-map',
  stats: 'errors-warnings',
  optimization: { concatenateModules: true },
  resolve: { extensions: ['.ts', '.js'] },
  module: {
    // Leaves `createRequire(…).resolve` to Node, so that it returns a path and not a module id.
    parser: { javascript: { createRequire: false } },
    rules: [
      {
        test: /\.ts$/,
        loader: 'swc-loader',
        options: {
          jsc: {
            target: 'es2022',
            parser: { syntax: 'typescript', decorators: true },
            transform: {
              legacyDecorator: true,
              decoratorMetadata: true,
              useDefineForClassFields: false,
            },
          },
        },
      },
    ],
  },
};

const library = { type: 'commonjs-static' };

module.exports = [
  {
    ...commonConfig,
    name: 'server',
    // Drizzle's CommonJS build reads each of its own imports through getters.
    externals: buildExternals([/^drizzle-orm/]),
    entry: { main: './src/main.ts', server: './src/server.ts' },
    output: { library, clean: { keep: 'workers' } },
  },
  {
    ...commonConfig,
    name: 'workers',
    // A request waits while its worker starts, and Zod loads from about a hundred files.
    externals: buildExternals([/^zod/]),
    entry: {
      extraction: './src/document/extraction/extraction.worker.ts',
      pdf: './src/output/pdf/pdf.worker.ts',
      sheet: './src/import/sheet.worker.ts',
    },
    output: { library, clean: true, path: path.resolve(__dirname, 'dist/workers') },
  },
];
