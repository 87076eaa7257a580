import { reportError } from "@/services/report-error";

function captureLog(error) {
  const logSpy = jest.spyOn(console, "error").mockImplementation(() => {});
  reportError(error);
  const [output] = logSpy.mock.lastCall;
  logSpy.mockRestore();
  return output;
}

test("the log has the error's name and stack frames", () => {
  expect(captureLog(new RangeError("index"))).toMatch(/^RangeError\n\s+at .*report-error\.test/);
});

test.each([
  ["a message", new Error("테헤란로 152")],
  ["a message line that looks like a stack frame", new Error("Failed\n    at 테헤란로 152")],
  ["a thrown string", "테헤란로 152"],
  ["a thrown object", { name: "테헤란로 152" }]
])("the log omits %s", (description, error) => {
  expect(captureLog(error)).not.toContain("테헤란로");
});

test("a rejection without a reason is logged", () => {
  expect(captureLog(undefined)).toBe("undefined");
});
