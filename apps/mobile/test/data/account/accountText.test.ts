import { ApiError } from '@moonlap/api-client';
import { describe, expect, it } from 'vitest';
import { describeError } from '../../../src/formatting/errorText';
import { createFormatter } from '../../../src/formatting/formatter';
import { emailFormSchema, extractCode } from '../../../src/formatting/signInFields';
import { describeNoticeGroup, groupNotices } from '../../../src/formatting/syncNoticeText';

const formatter = createFormatter({ languageTag: 'en-GB', firstWeekday: 1, uses24HourClock: true });

function describeNotices(...overrides) {
  const notices = overrides.map((fields, index) => ({
    id: String(index),
    code: 'backdating_requires_premium',
    collection: 'checkIns',
    recordId: null,
    name: 'Read',
    date: '2027-01-12',
    changeCount: 1,
    ...fields,
  }));
  return groupNotices(notices).map((group) => describeNoticeGroup(group, formatter));
}

describe('emailFormSchema', () => {
  it('trims and lower-cases the address', () => {
    expect(emailFormSchema.parse({ email: ' You@Example.COM\n' })).toEqual({
      email: 'you@example.com',
    });
  });
});

describe('extractCode', () => {
  it.each([
    '123456',
    ' 123 456\n',
    '123-456',
    '１２３４５６',
    'Your code is 123456. It expires in 10 minutes.',
  ])('reads %j', (text) => {
    expect(extractCode(text, '')).toBe('123456');
  });

  it('replaces typed digits with a whole code pasted after them', () => {
    expect(extractCode('98123 456', '98')).toBe('123456');
  });

  it('ignores a seventh digit', () => {
    expect(extractCode('1234567', '123456')).toBe('123456');
  });
});

describe('describeError', () => {
  it.each([
    [1, '1 second'],
    [61, '2 minutes'],
    [7200, '2 hours'],
  ])('rounds a Retry-After of %i seconds up to %s', (seconds, expected) => {
    expect(describeError(new ApiError('rate_limited', '', 429, seconds))).toContain(
      `Try again in ${expected}.`,
    );
  });

  it('points to the sign-in page of a captive portal', () => {
    expect(describeError(new ApiError('invalid_response', ''))).toContain('sign-in page');
  });

  it('prefers an override', () => {
    expect(describeError(new ApiError('not_found', ''), { not_found: 'Withdrawn.' })).toBe(
      'Withdrawn.',
    );
  });

  it.each([new TypeError('x is undefined'), new ApiError('future_code', 'details')])(
    'shows no technical message for %s',
    (error) => {
      expect(describeError(error)).toBe('Something went wrong. Please try again.');
    },
  );
});

describe('sync notices', () => {
  it('name the habit, the date and the reason of one change', () => {
    expect(describeNotices({})).toEqual([
      'Your check-in for “Read” on 12 January wasn’t saved. Checking in for past days needs Premium.',
    ]);
  });

  it('count the changes of one kind together', () => {
    expect(describeNotices({}, { name: 'Run', changeCount: 4 })).toEqual([
      expect.stringMatching(/^5 check-ins weren’t saved\./),
    ]);
  });

  it('keep different reasons apart', () => {
    expect(describeNotices({}, { code: 'habit_read_only' })).toHaveLength(2);
  });

  it('report corrupt storage once, whatever the collections', () => {
    expect(
      describeNotices(
        { code: 'storage_corrupt' },
        { code: 'storage_corrupt', collection: 'habits' },
      ),
    ).toHaveLength(1);
  });

  it('have a text for an unknown code', () => {
    expect(describeNotices({ code: 'future_code', collection: 'habits', date: null })).toEqual([
      'Your change for “Read” wasn’t saved. Please enter it again.',
    ]);
  });
});
