import { fillRange, saveRule, tapOption, waitForDecision } from "../support/auto-accept-actions";
import { captureState } from "../support/capture-state";
import { signIn } from "../support/two-phones";

function captureEditorState(stateName, options, setUp) {
  captureState(`auto-accept/${stateName}`, options, async (phone) => {
    await signIn(phone);
    await phone.navigate("/auto-accept");
    await setUp?.(phone);
  });
}

function dismissNotice(phone) {
  return phone.evaluate(({ runtime }) => runtime.notices.dismissNotice());
}

captureState("auto-accept/premium-required", { path: "/auto-accept" });

captureEditorState("off", {});

captureEditorState("enabling-warning", {}, (phone) => tapOption(phone, "enabled"));

captureEditorState("auto-reject-warning", {}, (phone) => tapOption(phone, "autoReject"));

captureEditorState("saved", {}, (phone) => saveRule(phone, ["enabled"]));

captureEditorState("on", {}, async (phone) => {
  await saveRule(phone, ["enabled"]);
  await dismissNotice(phone);
});

captureEditorState("invalid-range", { isSetUpPerLanguage: true }, async (phone) => {
  await saveRule(phone, ["enabled"]);
  await dismissNotice(phone);
  await fillRange(phone, "bundle", "7,000", "5,000");
  await phone.getButton("common:action.save").click();
});

captureEditorState(
  "recent-decisions",
  { beforeCapture: (page) => page.getByText(/4,500/).last().scrollIntoViewIfNeeded() },
  async (phone) => {
    await saveRule(phone, ["enabled", "autoReject"]);
    const offersByResult = {
      accepted: { fee: 4500 },
      rejected: { fee: 2500 },
      unreadable: { isFeeReadable: false }
    };
    for (const [result, offer] of Object.entries(offersByResult)) {
      await phone.simulate("baemin.showOffer", offer);
      await waitForDecision(phone, result);
    }
    await phone.simulate("openApp", "gotjang");
    await phone.simulate("setState", { latestNotification: null });
    await dismissNotice(phone);
  }
);

captureEditorState("home", {}, async (phone) => {
  await saveRule(phone, ["enabled"]);
  await dismissNotice(phone);
  await phone.navigate("/");
});
