import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: '../../apps/backend/api/openapi.yaml',
  output: 'src/generated',
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    '@hey-api/typescript',
    '@hey-api/sdk',
  ],
});
