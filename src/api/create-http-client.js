import { create } from "axios";

const REQUEST_TIMEOUT_MS = 10_000;

/** @param {{ baseUrl: string, adapter?: import("axios").AxiosAdapter }} options */
export function createHttpClient({ baseUrl, adapter }) {
  return create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS, adapter });
}
