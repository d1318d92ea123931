import { useSelector } from "@legendapp/state/react";
import Server from "lucide-react-native/icons/server";
import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactNode } from "react";

import { EmptyState } from "@/components/ui/empty-state";
import { CloseButton, Header } from "@/components/ui/header";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { useRouteParam } from "@/hooks/use-route-param";
import { useRuntime, useStores } from "@/hooks/use-stores";

import { ServerForm } from "./ServerForm";

export function ServerEditorScreen(): ReactNode {
  const { isDemo, profiles } = useStores();
  const { exitDemo } = useRuntime();
  const profileId = useRouteParam("profileId");
  const profile = useSelector(() => profiles.getProfile(profileId));
  const [isDeleteRequested, setIsDeleteRequested] = useState(false);

  return (
    <Screen>
      <Header
        leading={<CloseButton />}
        title={profileId ? "Edit server" : "Add server"}
        trailing={
          profile &&
          !isDemo && (
            <IconButton
              icon={Trash}
              label="Delete server"
              onPress={() => setIsDeleteRequested(true)}
            />
          )
        }
      />
      {isDemo ? (
        <EmptyState
          action={{ label: "Exit and add a server", onPress: exitDemo }}
          detail="The demo has one sample server and never uses the network."
          icon={Server}
          title="Ready for your own server?"
        />
      ) : (
        <ServerForm
          isDeleteRequested={isDeleteRequested}
          onCancelDelete={() => setIsDeleteRequested(false)}
          profile={profile}
        />
      )}
    </Screen>
  );
}
