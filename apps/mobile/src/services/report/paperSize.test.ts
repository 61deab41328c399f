import { getPaperSize } from './paperSize';

it.each(['US', 'CA', 'MX'])('uses Letter in region %s', (regionCode) => {
  expect(getPaperSize(regionCode)).toEqual({ width: 612, height: 792 });
});

it.each(['GB', 'BR', null])('uses A4 in region %s', (regionCode) => {
  expect(getPaperSize(regionCode)).toEqual({ width: 595, height: 842 });
});
