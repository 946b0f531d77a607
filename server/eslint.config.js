import eslint from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import { defineConfig } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

// Each layer may import only the layers after it.
const LAYERS = ['routes', 'services', 'policies', 'repositories', 'database'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: [...LAYERS.slice(0, index + 1), 'http', 'jobs', 'commands'].map((name) => `./src/${name}`),
}));

export default defineConfig(
  { ignores: ['dist', '.test-build', 'data', 'bench/data'] },
  eslint.configs.recommended,
  typescriptEslint.configs.strict,
  {
    plugins: { import: importPlugin },
    settings: {
      'import/resolver': { typescript: true },
      'import/parsers': { '@typescript-eslint/parser': ['.ts'] },
    },
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            ...layerZones,
            { target: './src/routes', from: ['./src/repositories', './src/database'] },
            { target: './src/domain', from: './src', except: ['./domain'] },
            { target: './src', from: ['./tests', './bench', '../dev'] },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**/*.ts'],
    ignores: ['**/*.test.ts'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'NewExpression[callee.name="Date"][arguments.length=0], CallExpression[callee.object.name="Date"][callee.property.name="now"]',
          message: 'Read the time from context.clock.',
        },
      ],
    },
  },
  {
    files: ['src/domain/**/*.ts'],
    ignores: ['**/*.test.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^[^.]', message: 'The app bundles domain/: import no package.' }] },
      ],
    },
  },
);
