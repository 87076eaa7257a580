import AsyncStorage from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";
import { getRandomValues, randomUUID } from "expo-crypto";
import { getLocales } from "expo-localization";
import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

import { createHttpClient } from "@/api/create-http-client";
import { appState } from "@/services/app-state";
import { createBilling } from "@/services/create-billing";
import { createMap } from "@/services/create-map";
import { createSignIn } from "@/services/create-sign-in";
import { datePicker } from "@/services/date-picker";
import { files } from "@/services/files";
import { linking } from "@/services/linking";
import { location } from "@/services/location";
import { network } from "@/services/network";
import { notifications } from "@/services/notifications";
import { reportError } from "@/services/report-error";

import { riderAssistant } from "../../modules/rider-assistant";

/**
 * Everything that the app needs from the phone and from outside services.
 * @param appConfig The result of app.config.js, which the build embeds.
 */
export function createServices(appConfig = Constants.expoConfig) {
  const {
    serverUrl = "",
    googleWebClientId,
    kakaoAppKey = "",
    kakaoKeyHash = ""
  } = appConfig.extra;
  const applicationId = appConfig.android.package;
  const http = createHttpClient({ baseUrl: serverUrl });

  return {
    config: { applicationId, appVersion: appConfig.version, kakaoAppKey, kakaoKeyHash },
    device: riderAssistant,
    storage: AsyncStorage,
    secureStorage: { getItem: getItemAsync, setItem: setItemAsync, removeItem: deleteItemAsync },
    clock: { getTime: () => Date.now() },
    random: { createUuid: randomUUID, getRandomValues },
    locale: { getLanguageCode: () => getLocales()[0].languageCode },
    appState,
    network,
    location,
    notifications,
    linking,
    http,
    openSocket: (path) => new WebSocket(http.getUri({ url: path }).replace(/^http/, "ws")),
    signIn: createSignIn({ serverUrl, googleWebClientId }),
    billing: createBilling({ http, applicationId }),
    files,
    datePicker,
    map: createMap(appConfig.extra),
    reportError
  };
}
