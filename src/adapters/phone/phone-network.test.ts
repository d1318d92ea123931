import { DeviceEventEmitter, NativeModules } from "react-native";

import { createPhoneNetworkMonitor } from "./phone-network";

// The library's JavaScript runs unchanged, over the preset's fake of its native module.
jest.unmock("@react-native-community/netinfo");
NativeModules.RNCNetInfo.getCurrentState.mockReturnValue(new Promise(() => {}));

const WIFI = { type: "wifi", isConnected: true, details: { ipAddress: "192.168.1.5" } };
const CELLULAR = { type: "cellular", isConnected: true, details: {} };
const NO_NETWORK = { type: "none", isConnected: false, details: null };

function collectReports(...states) {
  const reports: boolean[] = [];
  const unsubscribe = createPhoneNetworkMonitor().subscribe((value) => reports.push(value));
  for (const state of states) DeviceEventEmitter.emit("netInfo.networkStatusDidChange", state);
  unsubscribe();
  return reports;
}

test("sends no reachability request", () => {
  const fetchSpy = jest.spyOn(globalThis, "fetch").mockReturnValue(new Promise(() => {}));

  collectReports(WIFI);

  expect(fetchSpy).not.toHaveBeenCalled();
});

test("reports the loss and the return of the network", () => {
  expect(collectReports(WIFI, NO_NETWORK, WIFI)).toEqual([true, false, true]);
});

test("reports a switch between two available networks", () => {
  const otherWifi = { ...WIFI, details: { ipAddress: "10.0.0.7" } };

  expect(collectReports(WIFI, otherWifi, CELLULAR)).toEqual([true, true, true]);
});

test("ignores a change of signal strength", () => {
  const weakerWifi = { ...WIFI, details: { ...WIFI.details, strength: 20 } };

  expect(collectReports(WIFI, weakerWifi)).toEqual([true]);
});

test("treats a LAN without internet access as available", () => {
  expect(collectReports({ ...WIFI, isInternetReachable: false })).toEqual([true]);
});
