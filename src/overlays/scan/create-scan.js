import { findScanCandidates } from "@/overlays/scan/find-scan-candidates";

/** Reads the top app once. Candidates live in the open panel only; the confirmed one is stored. */
export function createScan({ services, appSwitcher, jobs, notices }, { panel, appToggle }) {
  const { device } = services;

  async function startScan() {
    const [window, { density }] = await Promise.all([
      device.captureTopWindow(),
      device.getDisplayMetrics()
    ]);
    if (!window) {
      return notices.showNotice({ messageKey: "overlays:scan.unreadable", tone: "warning" });
    }
    const { packageName, nodes } = window;
    const candidates = findScanCandidates(nodes, density);
    const selectedIndex = candidates.length === 1 ? 0 : null;
    appSwitcher.setForegroundPackage(packageName);
    notices.dismissNotice();
    panel.showPanel({ type: "scan", packageName, candidates, selectedIndex });
  }

  function selectCandidate(indexText) {
    const scan = panel.getPanel("scan");
    if (scan) panel.showPanel({ ...scan, selectedIndex: Number(indexText) });
  }

  function confirmCandidate(leg) {
    const scan = panel.getPanel("scan");
    if (!scan) return;
    const { packageName, candidates, selectedIndex } = scan;
    panel.closePanel();
    appToggle.recordScannedPackage(packageName);
    return jobs.addScannedAddress({ address: candidates[selectedIndex].address, leg, packageName });
  }

  const pressHandlers = {
    close: panel.closePanel,
    select: selectCandidate,
    confirm: confirmCandidate
  };

  return { startScan, pressHandlers };
}
