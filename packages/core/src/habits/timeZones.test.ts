import { execFileSync } from 'node:child_process';
import { buildSync } from 'esbuild';

// Jest cannot change the zone of its own process, so the calculation runs in a child process.
const { outputFiles } = buildSync({
  entryPoints: [require.resolve('../../test/printYearStreak.ts')],
  bundle: true,
  platform: 'node',
  write: false,
});

it.each(['America/New_York', 'Europe/Berlin', 'Australia/Sydney'])(
  'counts a year of daily checks as 365 days in %s',
  (timeZone) => {
    const output = execFileSync(process.execPath, {
      input: outputFiles[0]?.text,
      env: { TZ: timeZone },
      encoding: 'utf8',
    });

    expect(JSON.parse(output)).toEqual({ timeZone, streak: 365 });
  },
);
