const { defineConfig } = require('@playwright/test');

const { launchOptions } = require('./scripts/browser');

module.exports = defineConfig({
  testDir: 'tests/browser',
  testMatch: '*.spec.js',
  outputDir: '.output/browser-tests',
  fullyParallel: true,
  // Touch timing suffers on a busy machine. A test that needs its retry is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: '50%',
  timeout: 120_000,
  expect: { timeout: 10_000 },
  reporter: 'line',
  use: { launchOptions: launchOptions(), actionTimeout: 15_000 },
});
