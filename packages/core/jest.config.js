// A daylight-saving zone exposes date arithmetic that assumes 24-hour days.
process.env.TZ = 'Europe/Berlin';

module.exports = {
  transform: { '\\.[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  transformIgnorePatterns: ['/node_modules/(?!(fast-check|pure-rand))'],
  testTimeout: 60_000,
};
