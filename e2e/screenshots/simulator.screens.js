import { captureState } from "../support/capture-state";

captureState("simulator/controls", {}, (phone) => phone.getButton("simulator:title").click());

captureState("simulator/baemin-offer", {}, (phone) => phone.simulate("baemin.showOffer"));

captureState("simulator/demo-data", { hasDemoData: true });

captureState("simulator/guidance", {}, (phone) => phone.acceptOffer("baemin"));
