import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

const REMOVED_MESSAGE = '[message removed]';

/** An error message can quote any user input, so a report keeps only the phrase that matches. */
const ALLOWED_MESSAGE_PHRASES = [
  'Cannot read property',
  'Cannot set property',
  'Cannot convert undefined value to object',
  'Cannot convert null value to object',
  'is not a function',
  'Invalid time value',
  'JSON Parse error',
  'Maximum call stack size exceeded',
  'Maximum update depth exceeded',
  'Network Error',
  'Objects are not valid as a React child',
  'Rendered fewer hooks than expected',
  'Rendered more hooks than during the previous render',
  'Text strings must be rendered within a <Text> component',
  'database or disk is full',
];

const ALLOWED_CONTEXT_FIELDS = {
  app: ['app_identifier', 'app_version', 'app_build', 'in_foreground'],
  device: ['family', 'manufacturer', 'model', 'arch', 'simulator', 'memory_size', 'free_memory'],
  os: ['name', 'version', 'build'],
  react_native_context: ['js_engine', 'hermes_version', 'react_native_version'],
};

const ERROR_TYPE_PATTERN = /^\w*(Error|Exception)$/;
const FUNCTION_NAME_PATTERN = /^[\w$.<>?]+$/;
const BUNDLE_FILENAME_PATTERN = /^app:\/\/\/(index\.android\.bundle|main\.jsbundle)$/;

function keepIfMatching(text: string | undefined, pattern: RegExp): string | undefined {
  return text !== undefined && pattern.test(text) ? text : undefined;
}

/** The stack parser also turns lines of a multi-line message into frames; those have no column. */
function hasSourcePosition(frame: StackFrame): boolean {
  return frame.lineno !== undefined && frame.colno !== undefined;
}

function scrubFrame(frame: StackFrame): StackFrame {
  return {
    filename: keepIfMatching(frame.filename, BUNDLE_FILENAME_PATTERN),
    function: keepIfMatching(frame.function, FUNCTION_NAME_PATTERN),
    lineno: frame.lineno,
    colno: frame.colno,
    in_app: frame.in_app,
  };
}

function scrubException({ type, value, mechanism, stacktrace }: Exception): Exception {
  return {
    type: keepIfMatching(type, ERROR_TYPE_PATTERN) ?? 'Error',
    value: ALLOWED_MESSAGE_PHRASES.find((phrase) => value?.includes(phrase)) ?? REMOVED_MESSAGE,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: stacktrace && {
      frames: stacktrace.frames?.filter(hasSourcePosition).map(scrubFrame),
    },
  };
}

function scrubContexts(contexts: ErrorEvent['contexts']): ErrorEvent['contexts'] {
  return Object.fromEntries(
    Object.entries(ALLOWED_CONTEXT_FIELDS).map(([contextName, fields]) => [
      contextName,
      Object.fromEntries(fields.map((field) => [field, contexts?.[contextName]?.[field]])),
    ]),
  );
}

/**
 * Returns a copy of `event` with only the allow-listed fields: error types, stack positions, and
 * the app, device and OS versions. A field that a later SDK version adds is dropped by default.
 */
export function scrubEvent(event: ErrorEvent): ErrorEvent {
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    dist: event.dist,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: scrubContexts(event.contexts),
    exception: { values: event.exception?.values?.map(scrubException) },
  };
}
