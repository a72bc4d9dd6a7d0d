import { expect, test } from 'vitest';
import { listCompleteDates, listPhysicalDoneDates } from './completion';

const sameDayLog = { date: '2027-03-10', loggedOn: '2027-03-10' };
const backDatedLog = { date: '2027-03-10', loggedOn: '2027-03-11' };

test('two meals finish the physical module', () => {
  expect(listPhysicalDoneDates({ meals: [sameDayLog, sameDayLog], workouts: [] })).toEqual(['2027-03-10']);
});

test('a 10-minute workout finishes the physical module', () => {
  const workouts = [{ ...sameDayLog, minutes: 10 }];
  expect(listPhysicalDoneDates({ meals: [], workouts })).toEqual(['2027-03-10']);
});

test('one meal and two 9-minute workouts do not add up', () => {
  const workout = { ...sameDayLog, minutes: 9 };
  expect(listPhysicalDoneDates({ meals: [sameDayLog], workouts: [workout, workout] })).toEqual([]);
});

test('back-dated logs earn no mark', () => {
  const logs = { meals: [sameDayLog, backDatedLog], workouts: [{ ...backDatedLog, minutes: 60 }] };
  expect(listPhysicalDoneDates(logs)).toEqual([]);
});

test('a date is complete only with all three marks', () => {
  const instant = '2027-03-10T12:00:00Z';
  const days = [
    { date: '2027-03-09', physical: instant, mental: instant },
    { date: '2027-03-10', physical: instant, mental: instant, financial: instant },
  ];
  expect(listCompleteDates(days)).toEqual(['2027-03-10']);
});
