import { useSelector } from "@legendapp/state/react";
import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import type { ReactNode } from "react";

import { Banner } from "@/components/ui/banner";
import { RowCard } from "@/components/ui/card";
import { Section } from "@/components/ui/section";
import { SwitchRow } from "@/components/ui/switch-row";
import { useStores } from "@/hooks/use-stores";

const ALERT_SWITCHES = [
  { key: "notifyNeedsInput", label: "Needs you", detail: "An agent is waiting for an answer" },
  { key: "notifyFinished", label: "Finished", detail: "An agent completed its work" },
] as const;

const GRACE_PERIOD_HINT =
  "Alerts come straight from your server. iPhone pauses the app about 30 seconds after you leave it, so later alerts can be hours late or never arrive.";
const SERVICE_ON_HINT =
  "Alerts come straight from your server. If they arrive late, allow unrestricted battery use for Panehop in system settings.";
const SERVICE_OFF_HINT =
  "Without a connection, Android checks your servers every 15 minutes at best, so alerts can be late.";

export function NotificationSection(): ReactNode {
  const { adapters, alerts, settings, toasts } = useStores();
  const values = useSelector(settings.settings$.get);
  const permission = useSelector(alerts.permission$.get);
  const { hasForegroundService } = adapters.backgroundRunner;
  const isBlocked = permission === "denied" || permission === "undetermined";
  const canAlert = !isBlocked && (values.notifyNeedsInput || values.notifyFinished);
  const serviceHint = values.isKeepAliveEnabled ? SERVICE_ON_HINT : SERVICE_OFF_HINT;
  const hint = hasForegroundService ? serviceHint : GRACE_PERIOD_HINT;

  function openSystemSettings(): void {
    adapters.links
      .openSystemSettings()
      .catch(() => toasts.showToast("Couldn't open system settings."));
  }

  return (
    <Section hint={canAlert ? hint : undefined} label="Notifications">
      {permission === "denied" && (
        <Banner
          action={{ label: "Open settings", onPress: openSystemSettings }}
          detail="Turn on notifications for Panehop."
          icon={BellOff}
          title="Alerts are blocked"
          tone="warning"
        />
      )}
      {permission === "undetermined" && (
        <Banner
          action={{ label: "Allow", onPress: alerts.requestPermission }}
          detail="Panehop needs your permission first."
          icon={Bell}
          title="Get alerts on this phone"
          tone="warning"
        />
      )}
      <RowCard>
        {ALERT_SWITCHES.map(({ key, label, detail }) => (
          <SwitchRow
            detail={isBlocked ? "Off in system settings" : detail}
            isDisabled={isBlocked}
            isOn={!isBlocked && values[key]}
            key={key}
            label={label}
            onChange={(isOn) => settings.updateSettings({ [key]: isOn })}
          />
        ))}
        {hasForegroundService && canAlert && (
          <SwitchRow
            detail="While an agent runs. Uses more battery."
            isOn={values.isKeepAliveEnabled}
            label="Stay connected"
            onChange={(isOn) => settings.updateSettings({ isKeepAliveEnabled: isOn })}
          />
        )}
      </RowCard>
    </Section>
  );
}
