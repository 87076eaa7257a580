import { screen } from "expo-router/testing-library";

import { createOrder, formatStreet } from "../../../../dev/simulator/orders";
import { getStoredText } from "../../../../dev/testing/get-stored-text";
import { getCurrentStop, listLaunches } from "../../../../dev/testing/job-queries";
import { pressControl } from "../../../../dev/testing/press-control";
import { renderApp } from "../../../../dev/testing/render-app";
import { startTestPhone } from "../../../../dev/testing/start-test-phone";
import { createStoredJobs } from "../../../../dev/testing/stored-jobs";

const TIME = new Date(2026, 9, 14, 12).getTime();
const { pickup, delivery } = createOrder();

async function renderHistory(prepare) {
  const phone = await startTestPhone({ time: TIME });
  await prepare(phone);
  await phone.perform(() => phone.simulator.openApp("gotjang"));
  await renderApp(phone, "/history");
  return phone;
}

async function renderYesterday(path = "/history") {
  const storedValues = createStoredJobs({ time: TIME, dayCount: 1, jobsPerDay: 1 });
  const phone = await startTestPhone({ time: TIME, storedValues });
  await renderApp(phone, path);
  return phone;
}

test("an empty history says how it fills", async () => {
  await renderApp(await startTestPhone(), "/history");

  expect(screen.getByText("아직 기록이 없어요")).toBeOnTheScreen();
});

test("an earlier day has its date and totals", async () => {
  await renderYesterday();

  expect(screen.getByText("10월 13일 화요일")).toBeOnTheScreen();
  expect(screen.getByText("1건 · 4,500원")).toBeOnTheScreen();
});

test("a tap on an address opens guidance", async () => {
  const phone = await renderYesterday();

  await pressControl(phone, new RegExp(`^${formatStreet(delivery)}`));

  expect(listLaunches(phone)).toEqual([delivery]);
});

test("a rejected offer is listed without an address", async () => {
  await renderHistory(async (phone) => {
    await phone.perform(() => phone.simulator.baemin.showOffer());
    await phone.perform(phone.simulator.baemin.rejectOffer);
  });

  expect(screen.getByText("받지 않음")).toBeOnTheScreen();
  expect(screen.queryByText(formatStreet(pickup))).toBeNull();
});

test("a cancelled job is listed with its address", async () => {
  await renderHistory(async (phone) => {
    await phone.acceptOffer("baemin");
    await phone.perform(() => phone.runtime.jobs.cancelJob(getCurrentStop(phone).jobId));
  });

  expect(screen.getByText("취소")).toBeOnTheScreen();
  expect(screen.getByText(formatStreet(pickup))).toBeOnTheScreen();
});

describe("a job's detail", () => {
  test("shows where its addresses went and when", async () => {
    const phone = await renderHistory((phone) => phone.acceptOffer("baemin"));

    await pressControl(phone, /^12:00 · 배민/);

    expect(screen.getByText("카카오내비에서 열었어요")).toBeOnTheScreen();
    expect(screen.getByText("픽업지 · 12:00")).toBeOnTheScreen();
  });

  test("deletes the job from History and from storage", async () => {
    const phone = await renderYesterday();
    await pressControl(phone, /^12:00 · 배민/);

    await pressControl(phone, "이 기록 삭제");
    await pressControl(phone, "삭제");

    expect(screen.getByText("아직 기록이 없어요")).toBeOnTheScreen();
    expect(getStoredText(phone)).not.toContain(pickup.road);
  });

  test.each(["/job", "/job?id=unknown&workDay=2026-10-13", "/job?id=1&workDay=..&workDay=2"])(
    "says that %s does not exist",
    async (path) => {
      await renderYesterday(path);

      expect(screen.getByText("이 기록을 찾을 수 없어요")).toBeOnTheScreen();
    }
  );
});
