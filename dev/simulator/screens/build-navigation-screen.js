import { getAppLabel } from "../apps/app-catalog";
import { layoutScreen } from "./layout-screen";
import { createCard, createRow, createText } from "./views";

const PHASE_TEXTS = { search: "검색 결과", preview: "경로 미리보기", guiding: "안내 중" };

// As in Naver Maps, the label is inside a clickable parent.
const START_BUTTON = {
  appearance: "primaryButton",
  node: { isClickable: true },
  action: { type: "startGuidance" },
  isRow: true,
  children: [createText("안내시작", "primaryButtonLabel")]
};

function createDestinationViews({ destination: { name, lat, lng }, phase }, hasStartButton) {
  const details = [
    createText(PHASE_TEXTS[phase]),
    lat !== null && createText(`${lat}, ${lng}`, "caption")
  ];
  return [
    createText(name ?? "지도에서 고른 위치", "title"),
    createRow([
      { children: details, weight: 2 },
      phase === "preview" && hasStartButton && START_BUTTON
    ])
  ];
}

/** `route` is undefined or `{ destination, phase }`. */
export function buildNavigationScreen({ packageName, route, hasStartButton = true }, display) {
  const details = route
    ? createDestinationViews(route, hasStartButton)
    : [createText("어디로 갈까요?", "title")];
  const views = [
    { appearance: "map", dock: "fill", node: { contentDescription: "지도" } },
    createCard([createText(getAppLabel(packageName), "caption"), ...details])
  ];
  return { packageName, ...layoutScreen(views, display) };
}
