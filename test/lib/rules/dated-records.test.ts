import { sliceByDateRange } from '@/lib/rules/dated-records';

const RECORDS = [
  { id: 'a', date: '2027-03-01' },
  { id: 'b', date: '2027-03-05' },
  { id: 'c', date: '2027-03-05' },
  { id: 'd', date: '2027-03-09' },
];

test.each([
  ['includes both ends', '2027-03-01', '2027-03-09', ['a', 'b', 'c', 'd']],
  ['includes every record of one date', '2027-03-05', '2027-03-05', ['b', 'c']],
  ['accepts ends without a record', '2027-03-06', '2027-12-31', ['d']],
  ['is empty between two records', '2027-03-02', '2027-03-04', []],
  ['is empty for a reversed range', '2027-03-09', '2027-03-01', []],
])('sliceByDateRange %s', (_behavior, startDate, endDate, expectedIds) => {
  const records = sliceByDateRange(RECORDS, { startDate, endDate });

  expect(records.map((record) => record.id)).toEqual(expectedIds);
});
