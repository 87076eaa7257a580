import { withBearerToken } from "@/api/with-bearer-token";

/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @param {import("axios").AxiosInstance} http */
export function createRelayApi(http) {
  return {
    /** @type {(token: string, job: Schemas["PushRequest"]) => Promise<Schemas["PushResult"]>} */
    pushJob: async (token, job) =>
      (await http.post("/relay/jobs", job, withBearerToken(token))).data,

    /** @type {(token: string, since: number) => Promise<Schemas["JobList"]>} */
    listJobs: async (token, since) =>
      (await http.get("/relay/jobs", withBearerToken(token, { params: { since } }))).data,

    acknowledgeJob: (token, id) =>
      http.delete(`/relay/jobs/${encodeURIComponent(id)}`, withBearerToken(token))
  };
}
