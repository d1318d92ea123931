import { createHash } from "node:crypto";

import { z } from "zod";

import type { ReplyRequest } from "@/lib/protocol/requests";

import { decodeOption, encodeOption } from "../tmux/pane-list";
import type { TmuxCli, TmuxCommand } from "../tmux/tmux-cli";
import { parseJson } from "./json-parser";

/** Records each reply in an option of the agent's pane, which outlives the dev server. */
export interface ReplyReceipts {
  /** Reads the receipts of earlier dev servers, once. It must precede the other methods. */
  restore(): Promise<void>;
  isRestored(requestId: string): boolean;
  /** Adds a receipt, and returns the command that stores it. */
  add(reply: ReplyRequest): TmuxCommand;
  /** Returns the id of the reply that a user entry came from. An agent's log has no such ids. */
  takeRequestId(text: string, createdAt: string | undefined): string | undefined;
}

const OPTION_NAME = "@panehop-replies";

const receiptSchema = z.object({
  requestId: z.string(),
  textDigest: z.string(),
  submittedAt: z.string(),
});

type Receipt = z.infer<typeof receiptSchema>;

export function createReplyReceipts(tmux: TmuxCli, paneId: string): ReplyReceipts {
  /** The receipts that have no transcript entry yet, oldest first. */
  let unmatchedReceipts: Receipt[] = [];
  let restoredIds: Set<string> | undefined;

  return {
    async restore() {
      if (restoredIds) return;
      const option = await tmux.run([["show-options", "-pqv", "-t", paneId, OPTION_NAME]]);
      unmatchedReceipts = option
        .split(",")
        .flatMap((value) => receiptSchema.safeParse(parseJson(decodeOption(value))).data ?? []);
      restoredIds = new Set(unmatchedReceipts.map(({ requestId }) => requestId));
    },
    isRestored: (requestId) => restoredIds?.has(requestId) ?? false,
    add({ requestId, text }) {
      const submittedAt = new Date().toISOString();
      const receipt = { requestId, textDigest: getDigest(text), submittedAt };
      unmatchedReceipts.push(receipt);
      const value = `${encodeOption(JSON.stringify(receipt))},`;
      return ["set-option", "-pa", "-t", paneId, OPTION_NAME, value];
    },
    takeRequestId(text, createdAt = new Date().toISOString()) {
      const digest = getDigest(text);
      const receipt = unmatchedReceipts.find(
        ({ textDigest, submittedAt }) => textDigest === digest && submittedAt <= createdAt,
      );
      unmatchedReceipts = unmatchedReceipts.filter((other) => other !== receipt);
      return receipt?.requestId;
    },
  };
}

function getDigest(text: string): string {
  return createHash("sha256").update(text).digest("base64");
}
