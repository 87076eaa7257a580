import "./fake-native-modules";

import { Linking } from "react-native";

import { createServices } from "@/services/create-services";

import appConfig from "../../../app.config";
import { startTestPhone } from "../../../dev/testing/start-test-phone";

const SERVER_URL = "https://api.example.com";

const createConfiguredServices = (extra = { serverUrl: SERVER_URL }) =>
  createServices({ ...appConfig, extra });

test("the phone has every service and member that the simulator has", async () => {
  const { http, ...simulatedServices } = (await startTestPhone()).runtime.services;
  const services = createConfiguredServices();

  for (const [serviceName, service] of Object.entries(simulatedServices)) {
    expect(services).toHaveProperty([serviceName]);
    Object.keys(service).forEach((key) => expect(services).toHaveProperty([serviceName, key]));
  }
});

test("a build without keys has empty ones and no sign-in", () => {
  const { config, signIn } = createConfiguredServices({});

  expect(config).toEqual({
    applicationId: "app.gotjang",
    appVersion: appConfig.version,
    kakaoAppKey: "",
    kakaoKeyHash: ""
  });
  expect(signIn.isAvailable).toBe(false);
});

test.each([
  [SERVER_URL, "wss://api.example.com/relay/socket"],
  [`${SERVER_URL}/`, "wss://api.example.com/relay/socket"],
  ["http://localhost:8080", "ws://localhost:8080/relay/socket"]
])("a socket to %s opens %s", (serverUrl, expectedUrl) => {
  globalThis.WebSocket = jest.fn();

  createConfiguredServices({ serverUrl }).openSocket("/relay/socket");

  expect(globalThis.WebSocket).toHaveBeenCalledWith(expectedUrl);
});

test("billing reads the entitlement from the server with the session token", async () => {
  const { http, billing } = createConfiguredServices();
  const entitlement = { premium: true, expiresAt: null };
  http.defaults.adapter = jest.fn(async () => ({ status: 200, data: entitlement }));

  expect(await billing.fetchEntitlement("token")).toEqual(entitlement);
  expect(http.defaults.adapter.mock.lastCall[0]).toMatchObject({
    baseURL: SERVER_URL,
    url: "/entitlement",
    headers: { Authorization: "Bearer token" }
  });
});

test("billing opens the app's store page", async () => {
  await createConfiguredServices().billing.openStorePage();

  expect(Linking.openURL).toHaveBeenCalledWith(
    "https://play.google.com/store/apps/details?id=app.gotjang"
  );
});
