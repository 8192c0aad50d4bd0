import { existsSync } from 'node:fs';

import concurrently from 'concurrently';

const apiPort = process.env.PORT ?? '3000';
const metroPort = process.env.METRO_PORT ?? '8081';
const previewPort = process.env.PREVIEW_PORT ?? '5173';
const apiUrl = `http://127.0.0.1:${apiPort}`;

if (!existsSync('server/node_modules')) {
  console.error(
    "The server's packages are not installed. Run: npm ci --prefix server",
  );
  process.exit(1);
}

console.log(`
  Preview  http://127.0.0.1:${previewPort}
  API      ${apiUrl}
  Metro    http://127.0.0.1:${metroPort}

  The API prints the test logins when it is ready. Ctrl-C stops everything.
`);

const { result } = concurrently(
  [
    {
      name: 'api',
      command: 'npm run --silent dev --prefix server -- {@}',
      env: { PORT: apiPort },
    },
    {
      name: 'metro',
      command: `react-native start --no-interactive --port ${metroPort}`,
    },
    {
      name: 'preview',
      command: `vite dev dev --port ${previewPort}`,
      env: { API_URL: apiUrl },
    },
  ],
  {
    // Replaces {@} in the API's command.
    additionalArguments: process.argv.slice(2),
    killOthersOn: ['failure', 'success'],
    prefixColors: 'auto',
    padPrefix: true,
  },
);

// concurrently has already printed the output and exit code of the command that failed.
result.catch(() => {
  process.exitCode = 1;
});
