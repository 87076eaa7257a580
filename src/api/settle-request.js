import { isAxiosError } from "axios";

/**
 * @typedef {object} RequestResult
 * @property {boolean} isOk
 * @property {any} data The resolved value, or the error body.
 * @property {number | null} [status] Of a failure; null when no response arrived.
 */

/**
 * Turns a refused or unanswered `request` into a value. Any other exception is a defect and rejects.
 *
 * @param {Promise<unknown>} request
 * @returns {Promise<RequestResult>}
 */
export async function settleRequest(request) {
  try {
    return { isOk: true, data: await request };
  } catch (error) {
    if (!isAxiosError(error)) throw error;
    return { isOk: false, status: error.response?.status ?? null, data: error.response?.data };
  }
}
