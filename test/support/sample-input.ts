import { randomUUID } from 'node:crypto';
import type { Endpoint } from '@lerem/core/api/endpoint';
import { fullBody } from '@lerem/server/http/openapi';
import { z } from 'zod';

export const PARTS = ['params', 'query', 'body', 'photoForm'] as const;

type Schema = z.core.JSONSchema.JSONSchema;
type Path = string[];

const described = new Map<z.ZodType, Schema>();

function describe(schema: z.ZodType): Schema {
  const json = described.get(schema) ?? z.toJSONSchema(schema, { io: 'input' });
  described.set(schema, json);
  return json;
}

export function schemaOf(endpoint: Endpoint, part: (typeof PARTS)[number]) {
  return part === 'body' ? fullBody(endpoint) : endpoint[part];
}

const BY_NAME_OR_FORMAT = {
  code: '123456',
  month: '2027-03',
  date: '2027-03-07',
  'date-time': '2027-03-07T05:00:00.000Z',
  credential: {
    id: 'AAAA',
    rawId: 'AAAA',
    type: 'public-key',
    response: { clientDataJSON: 'e30', attestationObject: 'oA' },
  },
};

/** Valid input with every field filled in. `known` gives values by name or format. */
export function sampleInput(endpoint: Endpoint, known: object = {}) {
  const values: Record<string, unknown> = { ...BY_NAME_OR_FORMAT, ...known };

  function sample(schema: Schema, name = ''): unknown {
    const given =
      values[name] ?? values[schema.format ?? ''] ?? schema.enum?.[0];
    if (given !== undefined) {
      return given;
    }
    if (schema.anyOf) {
      return sample(schema.anyOf[0]);
    }
    switch (schema.format ?? [schema.type].flat()[0]) {
      case 'object':
        return Object.fromEntries(
          Object.entries(schema.properties ?? {}).map(([key, field]) => [
            key,
            sample(field as Schema, key),
          ]),
        );
      case 'array':
        return (schema.items.anyOf ?? [schema.items]).map(item => sample(item));
      case 'uuid':
        return randomUUID();
      case 'email':
        return `${randomUUID()}@elsewhere.example`;
      case 'string':
        return 'Words';
      case 'boolean':
        return false;
      default:
        return 1;
    }
  }

  return Object.fromEntries(
    PARTS.flatMap(part => {
      const schema = schemaOf(endpoint, part);
      return schema ? [[part, sample(describe(schema))]] : [];
    }),
  );
}

/** Every value inside `input`, with its path. */
export function fieldsOf(input: unknown, path: Path = []): [Path, unknown][] {
  const entries = typeof input === 'object' ? Object.entries(input ?? {}) : [];
  return entries.flatMap(([key, value]) => [
    [[...path, key], value],
    ...fieldsOf(value, [...path, key]),
  ]);
}

export function withField<T>(
  input: T,
  [key, ...rest]: Path,
  value: unknown,
): T {
  const copy = structuredClone(input) as Record<string, unknown>;
  copy[key] = rest.length > 0 ? withField(copy[key], rest, value) : value;
  return copy as T;
}
