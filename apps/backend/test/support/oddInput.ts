import fc from 'fast-check';

/** JSON that `JSON.stringify` cannot produce, by the placeholder that stands for it in a value. */
const RAW_JSON = {
  '<overflowing number>': '1e999',
  '<negative zero>': '-0',
  '<deep array>': '['.repeat(20_000) + ']'.repeat(20_000),
  '<prototype key>': '{"__proto__":{"id":"a"},"constructor":null}',
};

export const oddText = fc.oneof(
  fc.constantFrom(
    ...['', ' ', '\0', 'valid text, then NUL\0', '\ud800', 'valid text, then \udfff', '\r\nBcc: a'],
    ...["'; --", '%', '\\', '\\u0000', '$1', ':userId', '__proto__', 'constructor'],
    ...['2027-02-30', '0000-01-01', '1900-01-01', '2199-12-31', '9999-12-31', '24:00'],
    ...['1900-01-01T00:00:00.000Z', '2199-12-31T23:59:59.999Z', '2027-01-10T23:59:60.000Z'],
    ...['-1', '1e400', '9007199254740991', '9223372036854775808', 'NaN'],
    ...['00000000-0000-0000-0000-000000000000', 'a'.repeat(5000), `a${'\u0301'.repeat(600)}`],
  ),
  fc.string({ unit: 'binary' }),
);

const oddValue = fc.oneof(
  { weight: 3, arbitrary: oddText },
  fc.constantFrom(undefined, null, true, [], {}, ...Object.keys(RAW_JSON)),
  fc.constantFrom(-1, 0, 0.5, 5e-324, 32_768, 2 ** 31, 2 ** 53, 1e308),
  fc.jsonValue({ maxDepth: 2 }),
);

/** Returns the path of `value` itself and of everything inside it. */
function listPaths(value) {
  const entries = typeof value === 'object' && value !== null ? Object.entries(value) : [];
  return [[], ...entries.flatMap(([key, child]) => listPaths(child).map((path) => [key, ...path]))];
}

function replaceAtPath(value, [key, ...rest], replacement) {
  if (key === undefined) {
    return replacement;
  }
  const copy = Array.isArray(value) ? [...value] : { ...value };
  copy[key] = replaceAtPath(value[key], rest, replacement);
  return copy;
}

/** Generates copies of `validValue` with one part replaced by an odd value. */
export function mutateOnePart(validValue) {
  return fc
    .tuple(fc.constantFrom(...listPaths(validValue)), oddValue)
    .map(([path, replacement]) => replaceAtPath(validValue, path, replacement));
}

export function serialiseJson(value) {
  return Object.entries(RAW_JSON).reduce(
    (json, [placeholder, rawJson]) => json.replaceAll(`"${placeholder}"`, rawJson),
    JSON.stringify(value) ?? '',
  );
}
