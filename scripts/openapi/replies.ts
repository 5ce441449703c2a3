import { fileURLToPath } from 'node:url';
import type { RefusalReply, RouteName, RouteReply } from '@scholarship/domain';
import { generateSchema, programFromConfig } from 'typescript-json-schema';

/** A route that answers with a file or with nothing is left out. */
export type Replies = {
  [Name in RouteName as RouteReply<Name> extends void ? never : Name]: RouteReply<Name>;
};

/** The generator finds this type by its name. */
export interface ApiAnswers {
  replies: Replies;
  refusal: RefusalReply;
}

type Schemas = Record<string, object>;

// OpenAPI allows no `Page<Room>` as a component's name.
const isPlainName = (name: string): boolean => /^\w+$/.test(name);

/** The JSON schema of each route's reply, and of the named types that they refer to. */
export function replySchemas(): { replies: Schemas; components: Schemas } {
  const file = fileURLToPath(import.meta.url);
  const program = programFromConfig(fileURLToPath(new URL('../../tsconfig.json', import.meta.url)), [file]);
  const { definitions = {} } = generateSchema(program, 'ApiAnswers', { required: true, ignoreErrors: true }, [file])!;
  const relink = (schema: unknown): Record<string, Schemas> =>
    JSON.parse(JSON.stringify(schema), (_, value) => {
      if (!value?.$ref) return value;
      const { $ref, ...rest } = value;
      const name = decodeURIComponent($ref.replace('#/definitions/', ''));
      return isPlainName(name)
        ? { ...rest, $ref: `#/components/schemas/${name}` }
        : { ...rest, ...relink(definitions[name]) };
    });
  const { Replies, ...components } = relink(
    Object.fromEntries(Object.entries(definitions).filter(([name]) => isPlainName(name))),
  );
  return { replies: Replies.properties as Schemas, components };
}
