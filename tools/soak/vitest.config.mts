import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Each file runs two servers of 14 connections. Beside the API suite's four servers, a second
    // file would exceed PostgreSQL's default `max_connections` of 100.
    fileParallelism: false,
    testTimeout: 180_000,
    hookTimeout: 120_000,
  },
});
