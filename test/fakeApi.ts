import type { paths } from "@/api/schema";

type Method = "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
type Route = `${Method} ${keyof paths}`;

interface RecordedRequest {
  method: string;
  path: string;
  query: Record<string, string>;
  headers: Headers;
  body: unknown;
}

const matchesRoute = (request: RecordedRequest, route: Route) =>
  new RegExp(`^${route.replace(/{\w+}/g, "[^/]+")}$`).test(`${request.method} ${request.path}`);

/** The response of a refused request. */
export const buildErrorResponse = (status: number, code: string, message: string, rest = {}) =>
  new Response(JSON.stringify({ code, message, detail: code, ...rest }), { status });

/** An in-memory server with the routes of openapi.yaml and no business rules. */
export class FakeApi {
  private responses = new Map<Route, unknown>();
  private requests: RecordedRequest[] = [];

  /**
   * Answers `route` with `response`: a JSON body, a Response, or a function of the request that
   * returns either. A route without a response is unreachable.
   */
  setResponse(route: Route, response: unknown) {
    this.responses.set(route, response);
    return this;
  }

  listRequests(route: Route) {
    return this.requests.filter((request) => matchesRoute(request, route));
  }

  fetch = async (fetchRequest: Request) => {
    const url = new URL(fetchRequest.url);
    const bodyText = await fetchRequest.text();
    const request = {
      method: fetchRequest.method,
      path: url.pathname,
      query: Object.fromEntries(url.searchParams),
      headers: fetchRequest.headers,
      body: bodyText ? JSON.parse(bodyText) : undefined,
    };
    this.requests.push(request);

    const entry = [...this.responses].find(([route]) => matchesRoute(request, route));
    if (!entry) {
      throw new Error(`FakeApi has no response for ${request.method} ${request.path}`);
    }
    const [, response] = entry;
    const result = typeof response === "function" ? await response(request) : response;
    return result instanceof Response ? result.clone() : new Response(JSON.stringify(result));
  };
}
