const path = require('node:path');
const nodeExternals = require('webpack-node-externals');

// Workspace packages export TypeScript source, so they are bundled. So is Drizzle, whose CommonJS
// build reads each of its own imports through getters. Everything else stays external.
const commonConfig = {
  mode: 'none',
  target: 'node',
  devtool: 'source-map',
  stats: 'errors-warnings',
  optimization: { concatenateModules: true },
  resolve: { extensions: ['.ts', '.js'] },
  externals: [
    nodeExternals({
      allowlist: [/^@toeboard\//, /^drizzle-orm/],
      additionalModuleDirs: [path.resolve(__dirname, '../../node_modules')],
    }),
  ],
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
    entry: { main: './src/main.ts', server: './src/server.ts' },
    output: { library, clean: { keep: 'workers' } },
  },
  {
    ...commonConfig,
    name: 'workers',
    entry: {
      extraction: './src/document/extraction/extraction.worker.ts',
      pdf: './src/output/pdf/pdf.worker.ts',
      sheet: './src/import/sheet.worker.ts',
    },
    output: { library, clean: true, path: path.resolve(__dirname, 'dist/workers') },
  },
];
