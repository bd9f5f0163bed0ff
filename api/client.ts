import { onlineManager } from "@tanstack/react-query";
import createClient, { type Client } from "openapi-fetch";
import type { DeviceServices } from "@/device/services";
import { i18n } from "@/i18n";
import { ApiError, NetworkError } from "@/models/errors";
import { useTokenStore } from "@/stores/session";
import type { Error as ErrorBody, paths } from "./schema";

const DEFAULT_TIMEOUT_MS = 15_000;

interface ApiResult<Data> {
  data?: Data;
  error?: ErrorBody;
  response: Response;
}

let baseUrl = "";

export const configureApiClient = (services: DeviceServices): void => {
  baseUrl = services.apiUrl;
  onlineManager.setEventListener(services.subscribeToConnectivity);
};

/** Returns the absolute URL of `path` on the server. */
export const buildApiUrl = (path: string): string => baseUrl + path;

export const buildRequestHeaders = (): Record<string, string> => {
  const { token } = useTokenStore.getState();
  return { "Accept-Language": i18n.language, ...(token && { Authorization: `Bearer ${token}` }) };
};

/** Returns the response body of the request that `send` makes, or throws ApiError or NetworkError. */
export const sendRequest = async <Data>(
  send: (client: Client<paths>) => Promise<ApiResult<Data>>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<Data> => {
  if (!onlineManager.isOnline()) {
    throw new NetworkError("offline");
  }
  const abortController = new AbortController();
  const timer = setTimeout(() => abortController.abort(), timeoutMs);
  const client = createClient<paths>({
    baseUrl,
    headers: buildRequestHeaders(),
    signal: abortController.signal,
  });
  const { data, error, response } = await send(client)
    .catch((cause: unknown) => {
      throw new NetworkError("unreachable", { cause });
    })
    .finally(() => clearTimeout(timer));

  if (response.ok) {
    return data as Data;
  }
  // An error without a code comes from a proxy or a captive portal.
  throw error?.code ? new ApiError(response.status, error) : new NetworkError("unreachable");
};
