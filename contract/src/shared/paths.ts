export const API_PREFIX = '/api/v1';

/** The path of a route such as `GET /events/:id`, with its parameters filled in. */
export function pathOf(route: string, params: Partial<Record<string, string>> = {}): string {
  return route
    .slice(route.indexOf(' ') + 1)
    .replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
}
