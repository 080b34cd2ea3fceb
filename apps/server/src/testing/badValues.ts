/** The parts of the OpenAPI document that say what a request may hold. */
export interface Schema {
  type?: string;
  format?: string;
  pattern?: string;
  enum?: unknown[];
  nullable?: boolean;
  minLength?: number;
  maxLength?: number;
  minimum?: number;
  maximum?: number;
  maxItems?: number;
  items?: Schema;
  properties?: Record<string, Schema>;
}

export interface Operation {
  parameters?: { name: string; in: 'path' | 'query'; schema: Schema }[];
  requestBody?: { content: Record<string, { schema: Schema } | undefined> };
}

export type FieldPath = (string | number)[];

const SAMPLE_OF_TYPE = { string: 'text', integer: 7, boolean: true, array: [[]], object: { a: 1 } };

const IMPOSSIBLE_BY_FORMAT: Record<string, string[]> = {
  date: ['2027-02-29', '2027-13-01', '0000-01-01', '9999-12-31', '6. 1. 2027'],
  'date-time': [
    '2027-02-30T10:00:00Z',
    '2027-01-06T25:00:00Z',
    '2027-01-06T10:00:00+99:00',
    '0000-01-01T00:00:00+14:00',
    '9999-12-31T23:59:59-12:00',
  ],
};

const IMPOSSIBLE_BY_NAME: Record<string, string[]> = {
  timeZone: ['Mars/Olympus', '+25:00', '', 'UTC\0', 'constructor'],
  time: ['24:00', '12:60'],
};

const EXTREME_BY_FORMAT: Record<string, string[]> = {
  uuid: ['00000000-0000-0000-0000-000000000000'],
  date: ['1900-01-01', '2999-12-31'],
  'date-time': ['1900-01-01T00:00:00Z', '2999-12-31T23:59:59.999999999Z'],
};

const AWKWARD_TEXTS = [
  'a\0b',
  'a\uD800',
  '\uDC00\uD800a',
  '__proto__',
  `'); --%_\\ $1 ?`,
  '\u202E\u200B\uFEFF\uFFFF\r\n👩‍👩‍👧',
];

/** Every field of a body, those of nested objects and of a list's first item included. */
export function fieldsOf(schema: Schema, path: FieldPath = []): [FieldPath, Schema][] {
  const children = schema.items
    ? [[0, schema.items] as const]
    : Object.entries(schema.properties ?? {});
  return children.flatMap(([key, child]): [FieldPath, Schema][] => [
    [[...path, key], child],
    ...fieldsOf(child, [...path, key]),
  ]);
}

export function withField(body: unknown, [key, ...rest]: FieldPath, value: unknown): unknown {
  if (key === undefined) return value;
  const child = withField((body as Record<string, unknown> | undefined)?.[key], rest, value);
  return key === 0 ? [child] : { ...(body as object), [key]: child };
}

export function valuesOfWrongType({ type, nullable }: Schema): unknown[] {
  const others = Object.entries(SAMPLE_OF_TYPE).filter(([name]) => name !== type);
  return [...others.map(([, sample]) => sample), ...(nullable ? [] : [null])];
}

/** Values of the right type that the field must refuse. */
export function impossibleValues(name: string, schema: Schema): unknown[] {
  const { format = '', pattern, minLength, maxLength, minimum, maximum, maxItems } = schema;
  return [
    ...(IMPOSSIBLE_BY_FORMAT[format] ?? []),
    ...(IMPOSSIBLE_BY_NAME[name] ?? []),
    ...(format || pattern || schema.enum ? ['\0', 'constructor', '?'] : []),
    ...(minLength ? [' ', '\0'] : []),
    ...(maxLength ? ['x'.repeat(maxLength + 1)] : []),
    ...(minimum === undefined ? [] : [minimum - 1]),
    ...(maximum === undefined ? [] : [maximum + 1]),
    ...(schema.type === 'integer' ? [0.5, 1e308, -1e308] : []),
    ...(maxItems ? [Array.from({ length: maxItems + 1 }, () => 0)] : []),
  ];
}

/** Values at the edge of what the field allows, which a route may take or refuse. */
export function awkwardValues(schema: Schema): unknown[] {
  const { type, format, pattern, maxLength, minimum, maximum } = schema;
  if (type === 'integer') return [minimum, maximum, 2 ** 31];
  if (type !== 'string') return [];
  if (format || pattern || schema.enum) return schema.enum ?? EXTREME_BY_FORMAT[format ?? ''] ?? [];
  return [...AWKWARD_TEXTS, '見'.repeat(maxLength ?? 50), '😀'.repeat((maxLength ?? 50) / 2)];
}
