// Builds the preview for production and serves it on the loopback port given as the argument.
import { execSync } from 'node:child_process';
import path from 'node:path';
import express from 'express';
import { EXPO_ENVIRONMENT } from './expo-environment';

const previewDirectory = path.join(__dirname, 'preview');
const outputDirectory = path.join(previewDirectory, 'dist');

execSync('npx expo export --platform web', {
  cwd: previewDirectory,
  env: { ...process.env, ...EXPO_ENVIRONMENT },
  stdio: 'inherit',
});

express()
  .use(express.static(outputDirectory))
  .use((_request, response) => response.sendFile('index.html', { root: outputDirectory }))
  .listen(Number(process.argv[2]), '127.0.0.1');
