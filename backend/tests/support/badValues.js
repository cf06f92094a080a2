import * as z from 'zod';

const ANYTHING = [
  null,
  true,
  0,
  -1,
  1.5,
  2 ** 31,
  1e308,
  '',
  ' ',
  'x',
  'constructor',
  [],
  [null],
  {},
];
const AWKWARD_TEXT = ['a\0b', '\ud800', `'"%_\\*( OR <b>`, '\u202e山🏔\n'];
const IMPOSSIBLE_DATES = ['2090-02-30', '2090-13-01', '0000-01-01', '99999-01-01', '12/05/2090'];

const branchesOf = (shape) => (shape.oneOf ?? shape.anyOf)?.filter(({ type }) => type !== 'null');

/** One filled example of `shape` for each branch of its unions, with the places that it has. */
function examplesOf(shape, path, exampleFor) {
  const branches = branchesOf(shape);
  if (branches) return branches.flatMap((branch) => examplesOf(branch, path, exampleFor));

  const here = [{ path, shape }];
  const known = shape.const ?? exampleFor(path);
  if (known !== undefined && shape.type !== 'array') return [{ value: known, places: here }];
  if (shape.type === 'array') {
    const [item] = examplesOf(shape.items, [...path, 0], exampleFor);
    return [{ value: known ?? [item.value], places: [...here, ...item.places] }];
  }
  if (shape.type !== 'object') {
    const plain = { string: 'Text', boolean: true }[shape.type] ?? 1;
    return [{ value: shape.enum?.[0] ?? plain, places: here }];
  }
  return Object.entries(shape.properties ?? {}).reduce(
    (examples, [key, inner]) =>
      examplesOf(inner, [...path, key], exampleFor).flatMap((field) =>
        examples.map(({ value, places }) => ({
          value: { ...value, [key]: field.value },
          places: [...places, ...field.places],
        })),
      ),
    [{ value: {}, places: here }],
  );
}

/** What must be refused at this place, whatever its schema says about it. */
function impossibleValues({ path, shape }, current) {
  const name = String(path.at(-1));
  const isNumber = ['number', 'integer'].includes(shape.type);
  return [
    /^lat$|Lat$/.test(name) && [90.1, -91],
    /^lon$|Lon$/.test(name) && [180.1, -181],
    /Date$|At$/.test(name) && IMPOSSIBLE_DATES,
    /Time$|^check(In|Out)$/.test(name) && ['25:00', '09:61'],
    /name$|^title$/i.test(name) && ['x'.repeat(121)],
    shape.type === 'string' && ['x'.repeat(4001)],
    shape.type === 'array' && [Array(shape.maxItems + 1 || 2000).fill(current[0])],
    isNumber && ['NaN', { a: 1 }],
  ].flatMap((values) => values || []);
}

const valueAt = (value, path) => path.reduce((inner, key) => inner[key], value);

function replaced(value, [key, ...rest], replacement) {
  if (key === undefined) return replacement;
  const inner = replaced(value[key], rest, replacement);
  return Array.isArray(value) ? value.with(key, inner) : { ...value, [key]: inner };
}

/** Some fields rule each other out, so the last ones go until the schema is content. */
function accepted(schema, example) {
  for (let fields = Object.entries(example); fields.length > 0; fields.pop()) {
    if (schema.safeParse(Object.fromEntries(fields)).success) return Object.fromEntries(fields);
  }
  throw new Error(`An example is missing for: ${z.prettifyError(schema.safeParse(example).error)}`);
}

/**
 * Inputs for a zod object: good ones, then each of them with one place spoiled.
 * `exampleFor(path)` gives a good value where any text or number will not do.
 * Each is `{input, label, expected}`, where `expected` is "success", "refusal" or "either".
 */
export function* inputsFor(schema, exampleFor) {
  const shape = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  for (const { value, places } of examplesOf(shape, [], exampleFor)) {
    const good = accepted(schema, value);
    yield { input: good, label: JSON.stringify(good), expected: 'success' };

    for (const place of places) {
      const { path } = place;
      const base = path.length > 0 ? { ...good, [path[0]]: value[path[0]] } : good;
      const spoiled = (expected) => (bad) => ({
        input: replaced(base, path, bad),
        label: `${path.join('.')} = ${JSON.stringify(bad)?.slice(0, 60)}`,
        expected,
      });
      yield* [undefined, ...ANYTHING, ...AWKWARD_TEXT].map(spoiled('either'));
      yield* impossibleValues(place, valueAt(value, path)).map(spoiled('refusal'));
    }
  }
}
