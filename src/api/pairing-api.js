import { withBearerToken } from "@/api/with-bearer-token";

/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @param {import("axios").AxiosInstance} http */
export function createPairingApi(http) {
  return {
    /** @type {(token: string) => Promise<Schemas["Pairing"]>} */
    getPairing: async (token) => (await http.get("/pairing", withBearerToken(token))).data,

    /** @type {(token: string) => Promise<Schemas["PairingCode"]>} */
    createCode: async (token) =>
      (await http.post("/pairing/code", undefined, withBearerToken(token))).data,

    /** @type {(token: string, code: string) => Promise<Schemas["Pairing"]>} */
    joinPairing: async (token, code) =>
      (await http.post("/pairing/join", { code }, withBearerToken(token))).data,

    deletePairing: (token) => http.delete("/pairing", withBearerToken(token))
  };
}
