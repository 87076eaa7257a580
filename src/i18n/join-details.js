/** Joins the truthy `details` into one line. */
export function joinDetails(...details) {
  return details.filter(Boolean).join(" · ");
}
