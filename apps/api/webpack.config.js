const path = require('node:path');
const nodeExternals = require('webpack-node-externals');

// Workspace packages export TypeScript source, so they are bundled. Everything else stays external.
module.exports = {
  mode: 'none',
  target: 'node',
  devtool: 'source-map',
  stats: 'errors-warnings',
  entry: { main: './src/main.ts', server: './src/server.ts' },
  output: { clean: true, library: { type: 'commonjs-static' } },
  resolve: { extensions: ['.ts', '.js'] },
  externals: [
    nodeExternals({
      allowlist: [/^@toeboard\//],
      additionalModuleDirs: [path.resolve(__dirname, '../../node_modules')],
    }),
  ],
  module: {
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
