import { useSelector } from "@legendapp/state/react";
import Bell from "lucide-react-native/icons/bell";
import ExternalLink from "lucide-react-native/icons/external-link";
import type { ReactNode } from "react";

import { RowCard } from "@/components/ui/card";
import { MenuItem } from "@/components/ui/menu-item";
import { Section } from "@/components/ui/section";
import { SwitchRow } from "@/components/ui/switch-row";
import { useStores } from "@/hooks/use-stores";

const ALERT_SWITCHES = [
  { key: "notifyNeedsInput", label: "Needs you", detail: "An agent is waiting for an answer" },
  { key: "notifyFinished", label: "Finished", detail: "An agent completed its work" },
] as const;

const GRACE_PERIOD_HINT =
  "Alerts come straight from your server. iOS pauses the app about 30 seconds after you leave it, so later alerts can be hours late or never arrive.";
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
  const canStayConnected = canAlert && hasForegroundService;
  const serviceHint = values.isKeepAliveEnabled ? SERVICE_ON_HINT : SERVICE_OFF_HINT;
  const hint = hasForegroundService ? serviceHint : GRACE_PERIOD_HINT;

  function openSystemSettings(): void {
    adapters.links
      .openSystemSettings()
      .catch(() => toasts.showToast("Couldn't open system settings."));
  }

  return (
    <Section hint={canAlert ? hint : undefined} label="Notifications">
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
        {canStayConnected && (
          <SwitchRow
            detail="While an agent runs. Uses more battery."
            isOn={values.isKeepAliveEnabled}
            label="Stay connected"
            onChange={(isOn) => settings.updateSettings({ isKeepAliveEnabled: isOn })}
          />
        )}
        {permission === "undetermined" && (
          <MenuItem icon={Bell} label="Allow notifications" onPress={alerts.requestPermission} />
        )}
        {(permission === "denied" || (canStayConnected && values.isKeepAliveEnabled)) && (
          <MenuItem icon={ExternalLink} label="Open system settings" onPress={openSystemSettings} />
        )}
      </RowCard>
    </Section>
  );
}
