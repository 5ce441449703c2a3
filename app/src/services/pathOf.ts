import { routes, type RouteInput, type RouteName } from '@scholarship/domain';

interface AnyInput {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
}

/** The route's path and query. Equal inputs give equal text, so it also names a cached reply. */
export function pathOf<Name extends RouteName>(name: Name, input?: Omit<RouteInput<Name>, 'body'>): string {
  const { params = {}, query = {} } = (input ?? {}) as AnyInput;
  const path = routes[name].path.replace(/:(\w+)/g, (_, param: string) => encodeURIComponent(params[param]));
  const search = Object.keys(query)
    .sort()
    .filter((key) => query[key] !== undefined && query[key] !== null && query[key] !== '')
    .map((key) => `${key}=${encodeURIComponent(String(query[key]))}`)
    .join('&');
  return search ? `${path}?${search}` : path;
}
