import { randomBytes, randomUUID } from "node:crypto";
import { setTimeout } from "node:timers/promises";

import {
  createSubject,
  describeBothServers,
  expect,
  expectError,
  issueCode,
  joinWithCode,
  test
} from "./support/contract-test";

const MAX_PENDING_JOB_COUNT = 200;
// Stays well under the rate limit, which all tests share.
const PUSH_INTERVAL_MS = 30;

const createJob = (byteCount = 64) => ({
  id: randomUUID(),
  ciphertext: randomBytes(byteCount).toString("base64")
});
const pushJob = (phone, job = createJob()) => phone.send("POST /relay/jobs", { body: job });
const acknowledgeJob = (phone, { id }) => phone.send(`DELETE /relay/jobs/${id}`);
const listJobs = async (phone, since) =>
  (await phone.send("GET /relay/jobs", { query: { since } })).data.jobs;

describeBothServers(() => {
  test("jobs are listed oldest first, and since skips the earlier ones", async ({ api }) => {
    const { delivery, nav } = await api.createPair();
    const jobs = [createJob(), createJob()];

    const { sequenceNumber } = (await pushJob(delivery, jobs[0])).data;
    await pushJob(delivery, jobs[1]);

    expect(await listJobs(nav, 0)).toMatchObject(jobs);
    expect(await listJobs(nav, sequenceNumber)).toEqual([
      { ...jobs[1], sequenceNumber: expect.any(Number), createdAt: expect.any(String) }
    ]);
  });

  test("a repeated ID keeps the first ciphertext", async ({ api }) => {
    const { delivery, nav } = await api.createPair();
    const job = createJob();
    const firstResponse = await pushJob(delivery, job);

    expect(await pushJob(delivery, { ...createJob(), id: job.id })).toEqual(firstResponse);
    expect(await listJobs(nav)).toMatchObject([job]);
  });

  test("an acknowledged job is deleted, and repeating it stores nothing", async ({ api }) => {
    const { delivery, nav } = await api.createPair();
    const job = createJob();
    await pushJob(delivery, job);

    expect((await acknowledgeJob(nav, job)).status).toBe(204);

    expect((await pushJob(delivery, job)).data.isDelivered).toBe(true);
    expect(await listJobs(nav)).toEqual([]);
  });

  test("no other device can read or acknowledge a job", async ({ api }) => {
    const { delivery, nav } = await api.createPair();
    const job = createJob();
    await pushJob(delivery, job);

    const others = [delivery, await api.signIn(nav.subject), await api.signIn(createSubject())];
    for (const phone of others) {
      expect(await listJobs(phone)).toEqual([]);
      expect((await acknowledgeJob(phone, job)).status).toBe(204);
    }

    expect(await listJobs(nav)).toMatchObject([job]);
  });

  test("an unpaired device cannot send", async ({ api }) => {
    const { delivery } = await api.createPair();

    expectError(await pushJob(await api.signIn(delivery.subject)), 409, "not_paired");
  });

  test("the relay needs premium", async ({ api }) => {
    const phone = await api.signIn(createSubject("free"));

    expectError(await pushJob(phone), 402, "premium_required");
    expectError(await phone.send("GET /relay/jobs"), 402, "premium_required");
  });

  test("an oversized ciphertext or body is refused", async ({ api }) => {
    const { delivery } = await api.createPair();

    expectError(await pushJob(delivery, createJob(4000)), 400, "invalid_request");
    expectError(await pushJob(delivery, createJob(20_000)), 413, "body_too_large");
  });

  test("a full queue is refused", async ({ api }) => {
    const { delivery } = await api.createPair();
    for (let index = 0; index < MAX_PENDING_JOB_COUNT; index += 1) {
      expect((await pushJob(delivery)).status).toBe(200);
      await setTimeout(PUSH_INTERVAL_MS);
    }

    const retryAfterSeconds = expect.any(Number);
    expectError(await pushJob(delivery), 429, "queue_full", { retryAfterSeconds });
  });

  test("unpairing deletes pending jobs", async ({ api }) => {
    const { delivery, nav } = await api.createPair();
    await pushJob(delivery);

    await delivery.send("DELETE /pairing");
    await joinWithCode(nav, await issueCode(delivery));

    expect(await listJobs(nav)).toEqual([]);
  });

  test("sockets carry a job to the partner and its delivery to the sender", async ({ api }) => {
    const { delivery, nav } = await api.createPair();
    const [sender, recipient] = [await delivery.connect(), await nav.connect()];
    const job = createJob();

    await pushJob(delivery, job);
    await expect
      .poll(() => recipient.messages)
      .toContainEqual({ type: "job", job: expect.objectContaining(job) });
    await acknowledgeJob(nav, job);

    await expect.poll(() => sender.messages).toContainEqual({ type: "delivered", id: job.id });
  });

  test("a new socket starts with the pairing, then what it missed", async ({ api }) => {
    const { delivery, nav } = await api.createPair();
    const jobs = [createJob(), createJob(), createJob()];
    for (const job of jobs) await pushJob(delivery, job);
    await acknowledgeJob(nav, jobs[0]);
    const opening = [{ type: "ready" }, { type: "pairing" }];

    const sender = await delivery.connect();
    await expect
      .poll(() => sender.messages)
      .toMatchObject([...opening, { type: "delivered", id: jobs[0].id }]);
    const recipient = await nav.connect();
    await expect
      .poll(() => recipient.messages.slice(0, 4))
      .toMatchObject([...opening, ...jobs.slice(1).map((job) => ({ type: "job", job }))]);
  });

  test("a ping is answered", async ({ api }) => {
    const { socket, messages } = await (await api.signIn(createSubject())).connect();

    socket.send(JSON.stringify({ type: "ping" }));

    await expect.poll(() => messages.at(-1)).toEqual({ type: "pong" });
  });

  test("a socket closes on an invalid token or a missing authentication", async ({ api }) => {
    const connections = [{ type: "authenticate", token: "invalid" }, { type: "ping" }].map(
      api.connect
    );

    await expect.poll(() => connections.map(({ closeCode }) => closeCode)).toEqual([4401, 4400]);
  });
});
