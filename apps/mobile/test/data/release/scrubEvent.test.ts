import { describe, expect, it } from 'vitest';
import { scrubEvent } from '../../../src/services/crashReporter/scrubEvent';

const PRIVATE_VALUES = {
  address: 'maya@example.com',
  token: 'q3Zr8-kT0vXw_9yLm2Nc',
  'habit name': 'Take sertraline',
  answer: 'I was too tired after the move',
  weight: '81.4',
};

const APP_FRAME = {
  filename: 'app:///main.jsbundle',
  function: 'saveHabit',
  lineno: 1,
  colno: 52_017,
  in_app: true,
};

function scrubException(exception) {
  return scrubEvent({ type: undefined, exception: { values: [exception] } }).exception.values[0];
}

function buildEventContaining(value) {
  return {
    type: undefined,
    message: value,
    transaction: value,
    server_name: value,
    user: { email: value },
    request: { url: value, headers: { Authorization: value } },
    tags: { label: value },
    extra: { __serialized__: { value } },
    breadcrumbs: [{ category: 'touch', message: value }],
    threads: { values: [{ name: value }] },
    contexts: { device: { name: value }, AxiosError: { data: value } },
    fieldOfLaterSdk: value,
    exception: {
      values: [
        {
          type: value,
          value: `Cannot read property '${value}' of undefined`,
          mechanism: { type: 'generic', data: { value } },
          stacktrace: {
            frames: [
              { function: value, filename: value },
              { ...APP_FRAME, filename: value, vars: { value }, context_line: value },
            ],
          },
        },
      ],
    },
  };
}

describe('scrubEvent', () => {
  it.each(Object.entries(PRIVATE_VALUES))('removes the %s from every field', (_, value) => {
    const report = scrubEvent(buildEventContaining(value));

    expect(JSON.stringify(report)).not.toContain(value);
  });

  it('keeps the error type, the mechanism and the stack positions', () => {
    const exception = {
      type: 'TypeError',
      mechanism: { type: 'onerror', handled: false },
      stacktrace: { frames: [APP_FRAME] },
    };

    expect(scrubException(exception)).toMatchObject(exception);
  });

  it('reduces a known message to its allowed phrase', () => {
    const exception = scrubException({ value: "Cannot read property 'Run' of undefined" });

    expect(exception.value).toBe('Cannot read property');
  });

  it('removes an unknown message', () => {
    expect(scrubException({ value: 'No habit named Run' }).value).toBe('[message removed]');
  });

  it('keeps what is needed to match a report to its source map and device', () => {
    const event = {
      type: undefined,
      release: 'com.moonlap.app@1.0.0+7',
      dist: '7',
      debug_meta: {
        images: [{ type: 'sourcemap', code_file: APP_FRAME.filename, debug_id: 'a1' }],
      },
      contexts: { device: { model: 'iPhone16,1' }, os: { name: 'iOS', version: '18.2' } },
    };

    expect(scrubEvent(event)).toMatchObject(event);
  });
});
