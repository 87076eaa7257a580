import { withBearerToken } from "@/api/with-bearer-token";

/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @param {import("axios").AxiosInstance} http */
export function createAccountApi(http) {
  return {
    /** @type {(request: Schemas["SignInRequest"]) => Promise<Schemas["Session"]>} */
    createSession: async (request) => (await http.post("/auth/google", request)).data,

    /** @type {(token: string) => Promise<Schemas["Session"]>} */
    renewSession: async (token) =>
      (await http.post("/auth/session", undefined, withBearerToken(token))).data,

    deleteSession: (token) => http.delete("/auth/session", withBearerToken(token)),

    deleteAccount: (token) => http.delete("/account", withBearerToken(token))
  };
}
