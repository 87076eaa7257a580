import { z } from "zod";

import { requirePremium, requireSession } from "./guards";
import { HttpError, parseRequest } from "./http-error";

const MAX_PENDING_JOB_COUNT = 200;
const QUEUE_FULL_RETRY_SECONDS = 5;

const pushSchema = z.strictObject({ id: z.guid(), ciphertext: z.base64().min(4).max(4096) });

function storeJob(recipient, { id, ciphertext }, database) {
  if (database.listPendingJobs(recipient).length >= MAX_PENDING_JOB_COUNT) {
    throw new HttpError(429, "queue_full", { retryAfterSeconds: QUEUE_FULL_RETRY_SECONDS });
  }
  const sequenceNumber = database.takeSerialNumber();
  const job = { id, sequenceNumber, ciphertext, storedAt: database.clock.getTime() };
  recipient.jobs = [...database.listRecentJobs(recipient), job];
  database.sendMessage(recipient, { type: "job", job: database.listPendingJobs(recipient).at(-1) });
  return job;
}

function pushJob({ device: { partner }, body }, database) {
  const request = parseRequest(pushSchema, body);
  if (!partner) throw new HttpError(409, "not_paired");
  const { id, sequenceNumber, ciphertext } =
    database.listRecentJobs(partner).find((job) => job.id === request.id) ??
    storeJob(partner, request, database);
  return { id, sequenceNumber, isDelivered: ciphertext === null };
}

function listJobs({ device, query }, database) {
  const since = parseRequest(z.int().min(0), query.since ?? 0);
  return { jobs: database.listPendingJobs(device).filter((job) => job.sequenceNumber > since) };
}

function acknowledgeJob({ device, path }, database) {
  const id = parseRequest(z.guid(), path.split("/").at(-1));
  const job = device.jobs.find((candidate) => candidate.id === id && candidate.ciphertext);
  if (!job) return;
  job.ciphertext = null;
  database.sendMessage(device.partner, { type: "delivered", id });
}

export const relayRoutes = {
  "POST /relay/jobs": requirePremium(pushJob),
  "GET /relay/jobs": requirePremium(listJobs),
  "DELETE /relay/jobs/{id}": requireSession(acknowledgeJob)
};
