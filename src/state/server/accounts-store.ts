import { z } from "zod";

import { accountSchema, agentTypeSchema } from "@/lib/protocol/records";
import type { ReadonlyValue } from "@/state/value";

import { createRefresher, type Refresher } from "./refresher";
import type { ServerContext } from "./server-context";

const accountListSchema = z.object({
  syncedAt: z.number(),
  accounts: z.array(accountSchema),
  agentTypes: z.array(agentTypeSchema),
});

export type AccountList = z.infer<typeof accountListSchema>;

export interface AccountsStore extends Refresher {
  /** Undefined until the profile's first sync. */
  list$: ReadonlyValue<AccountList | undefined>;
  /** Tracked. Returns the id itself if the server has not named it. */
  getAgentName: (agentTypeId: string | undefined) => string;
}

export function createAccountsStore({
  connection,
  persistence,
  request,
}: ServerContext): AccountsStore {
  const list$ = persistence.createStoredValue("accounts", accountListSchema.optional(), undefined);

  const refresher = createRefresher(connection, async (isLatest) => {
    const [accounts, agentTypes] = await request((api) =>
      Promise.all([api.getAccounts(), api.getAgentTypes()]),
    );
    if (isLatest()) list$.set({ syncedAt: Date.now(), accounts, agentTypes });
  });

  return {
    ...refresher,
    list$,
    getAgentName: (agentTypeId) =>
      list$.get()?.agentTypes.find(({ id }) => id === agentTypeId)?.displayName ??
      agentTypeId ??
      "Agent",
  };
}
