import { fireEvent, screen } from "expo-router/testing-library";

import { createOrder, formatStreet } from "../../../../dev/simulator/orders";
import { getStoredText } from "../../../../dev/testing/get-stored-text";
import {
  completeCurrentStop,
  getCurrentStop,
  listJobStates,
  listLaunches
} from "../../../../dev/testing/job-queries";
import { pressControl } from "../../../../dev/testing/press-control";
import { performAndRender, renderApp } from "../../../../dev/testing/render-app";
import { startTestPhone } from "../../../../dev/testing/start-test-phone";

const { pickup, delivery } = createOrder();
const ADDRESS_FIELD_LABEL = "도로명 또는 지번 주소";

async function renderHome(prepare, options) {
  const phone = await startTestPhone(options);
  await prepare?.(phone);
  await phone.perform(() => phone.simulator.openApp("gotjang"));
  await renderApp(phone);
  return phone;
}

function acceptJob(phone) {
  return phone.acceptOffer("baemin");
}

async function startDeliveryLeg(phone) {
  await acceptJob(phone);
  await phone.perform(phone.simulator.baemin.completePickup);
}

test("the master switch pauses the assistant", async () => {
  const phone = await renderHome();

  await pressControl(phone, "자동 길안내", "switch");

  expect(phone.runtime.settings.store.getState().isAssistantEnabled).toBe(false);
  expect(screen.getByText("잠시 쉬고 있어요")).toBeOnTheScreen();
});

test("without a job, a shortcut opens the delivery app", async () => {
  const phone = await renderHome();

  await pressControl(phone, "배민 열기");

  expect(phone.simulator.getState().foregroundPackage).toBe("com.woowahan.bros");
});

test("an accepted job shows its pickup, fee and distance", async () => {
  await renderHome(acceptJob);

  expect(screen.getByText(formatStreet(pickup))).toBeOnTheScreen();
  expect(screen.getByText("4,500원")).toBeOnTheScreen();
  expect(screen.getByText(/직선 [\d.]+k?m/)).toBeOnTheScreen();
});

test("guidance can be reopened", async () => {
  const phone = await renderHome(acceptJob);

  await pressControl(phone, "길안내 다시 열기");

  expect(listLaunches(phone)).toEqual([pickup, pickup]);
});

test("Pickup Complete starts the delivery leg", async () => {
  const phone = await renderHome(acceptJob);

  await pressControl(phone, "픽업 완료");

  expect(listJobStates(phone)).toEqual(["to_delivery"]);
  expect(screen.getByText("전달 가는 중")).toBeOnTheScreen();
});

test("Done counts the job and its fee", async () => {
  const phone = await renderHome(startDeliveryLeg);

  await pressControl(phone, "전달 완료");

  expect(screen.getByLabelText("오늘 완료, 1건")).toBeOnTheScreen();
  expect(screen.getByLabelText("오늘 배달료, 4,500원")).toBeOnTheScreen();
});

test("a finish can be undone", async () => {
  const phone = await renderHome(async (phone) => {
    await startDeliveryLeg(phone);
    await completeCurrentStop(phone);
  });

  await pressControl(phone, "되돌리기");

  expect(listJobStates(phone)).toEqual(["to_delivery"]);
  expect(screen.getByText(formatStreet(delivery))).toBeOnTheScreen();
});

test("a tap on another job's stop makes that job current", async () => {
  const secondPickup = createOrder(1).pickup;
  const phone = await renderHome(async (phone) => {
    await acceptJob(phone);
    await phone.acceptOffer("coupang");
  });

  await pressControl(phone, new RegExp(`^${formatStreet(secondPickup)}, 픽업`));

  expect(getCurrentStop(phone)).toMatchObject({ sourceApp: "coupang", leg: "pickup" });
});

test("an unreadable screen shows that the address was not found", async () => {
  const phone = await renderHome(undefined, { settings: { language: "en" } });

  await performAndRender(phone, () => phone.simulator.baemin.showOffer());
  await performAndRender(
    phone,
    () => {
      phone.simulator.baemin.update({ isLayoutBroken: true });
      phone.simulator.baemin.acceptOffer();
    },
    20_000
  );
  await performAndRender(phone, () => phone.simulator.openApp("gotjang"));

  expect(screen.getByText("Address not found — use Scan")).toBeOnTheScreen();
});

describe("the job menu", () => {
  async function openMenuItem(name) {
    const phone = await renderHome(acceptJob);
    await pressControl(phone, "배달 관리");
    await pressControl(phone, name);
    return phone;
  }

  test("finishes a job from its pickup leg without opening guidance", async () => {
    const phone = await openMenuItem(/^배달 끝내기/);

    expect(listJobStates(phone)).toEqual(["done"]);
    expect(listLaunches(phone)).toEqual([pickup]);
  });

  test.each([
    ["배달 취소", "cancelled"],
    ["계속 진행", "to_pickup"]
  ])("after answering %s to the cancellation, the job is %s", async (answer, expectedState) => {
    const phone = await openMenuItem(/^배달 취소/);

    await pressControl(phone, answer);

    expect(listJobStates(phone)).toEqual([expectedState]);
  });

  test("opens guidance to a typed address and stores no unit number", async () => {
    const phone = await openMenuItem(/^픽업지 주소 수정/);

    fireEvent.changeText(
      screen.getByLabelText(ADDRESS_FIELD_LABEL),
      ` 강남구 ${formatStreet(delivery)}, 1203호`
    );
    await pressControl(phone, "저장");

    expect(listLaunches(phone)).toEqual([pickup, delivery]);
    expect(getStoredText(phone)).not.toContain("1203호");
  });

  test("keeps text that is not an address, with an error", async () => {
    const phone = await openMenuItem(/^픽업지 주소 수정/);

    fireEvent.changeText(screen.getByLabelText(ADDRESS_FIELD_LABEL), "역삼역 근처");
    await pressControl(phone, "저장");

    expect(screen.getByRole("alert", { name: /주소를 알아보지 못했어요/ })).toBeOnTheScreen();
    expect(screen.getByDisplayValue("역삼역 근처")).toBeOnTheScreen();
  });
});
