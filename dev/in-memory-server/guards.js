import { HttpError } from "./http-error";

/** Wraps a route `handler` so that it needs a session. Its request gains `device`. */
export function requireSession(handler) {
  return (request, database) => {
    const device = database.findDeviceByToken(request.token);
    if (!device) throw new HttpError(401, "unauthorized");
    return handler({ ...request, device }, database);
  };
}

export function requirePremium(handler) {
  return requireSession((request, database) => {
    if (!database.isPremium(request.device.account)) throw new HttpError(402, "premium_required");
    return handler(request, database);
  });
}
