import { isDeepStrictEqual } from "node:util";

import { SYSTEM_ACTIONS, USER_ACTIONS } from "./actions";
import { advanceTime } from "./clock";
import { createEnvironment, type Environment } from "./environment";
import { FAULTS } from "./faults";
import { AGENT_IDS } from "./recording-backend";
import type { Round } from "./schedule";
import { getStates } from "./state-comparison";

/** Simulated time in which delayed responses arrive, and unanswered keys are detected. */
const DRAIN_MS = 13_000;
const BACKGROUND_ROUND_INTERVAL = 4;
const COMPARISON_INTERVAL_MS = 1000;
/** Simulated time. It is far above the longest backoff, so a slow machine cannot exhaust it. */
const CONVERGENCE_TIMEOUT_MS = 15 * 60_000;

/** Runs the rounds, up to the first one after which the app does not converge. */
export async function runSimulation(rounds: Round[]) {
  const environment = await createEnvironment();
  try {
    let states = await recover(environment);
    for (const [roundIndex, round] of rounds.entries()) {
      USER_ACTIONS.retryReplies(environment);
      USER_ACTIONS.answerQuestion(environment);
      if (roundIndex % BACKGROUND_ROUND_INTERVAL === 1)
        await runRoundInBackground(environment, round);
      else await runRound(environment, round);
      states = await recover(environment);
      if (!isConverged(states)) {
        console.error(
          `No convergence after round ${roundIndex}: ${round.map(({ fault }) => fault)}`,
        );
        break;
      }
    }
    // The warning about the keys of a closed terminal is delayed.
    await advanceTime(DRAIN_MS);
    return createReport(environment, states);
  } finally {
    await environment.close();
  }
}

/** Only the background has notifications, so some rounds spend their reconnections there too. */
async function runRoundInBackground(environment: Environment, round: Round) {
  environment.phone.setForeground(false);
  await runRound(environment, round);
  await advanceTime(DRAIN_MS);
  environment.phone.setForeground(true);
}

async function runRound(environment: Environment, round: Round) {
  const faultEnders = [];
  for (const { fault, choice, actionsBeforeStart } of round) {
    await runActions(environment, actionsBeforeStart);
    faultEnders.push(await FAULTS[fault](environment, choice));
  }
  for (const [index, { actionsBeforeEnd }] of round.entries()) {
    await runActions(environment, actionsBeforeEnd);
    faultEnders[index]?.();
  }
}

/** In the background, a change of status replaces each action of the user. */
async function runActions(environment: Environment, actions: Round[number]["actionsBeforeStart"]) {
  for (const { name, choice, delayMs } of actions) {
    const isForeground = environment.phone.adapters.lifecycle.isForeground();
    const userAction = isForeground ? USER_ACTIONS[name] : SYSTEM_ACTIONS.changeStatus;
    (SYSTEM_ACTIONS[name] ?? userAction)(environment, choice);
    await advanceTime(delayMs);
  }
}

/** The user enters a rejected token again and otherwise only waits, so nothing hides stale state. */
async function recover(environment: Environment) {
  const deadline = Date.now() + CONVERGENCE_TIMEOUT_MS;
  await advanceTime(DRAIN_MS);
  while (!isConverged(getStates(environment)) && Date.now() < deadline) {
    for (const server of environment.servers) {
      const { state } = environment.getStore(server).status$.peek();
      if (state === "authFailed") await environment.enterToken(server);
    }
    await advanceTime(COMPARISON_INTERVAL_MS);
  }
  return getStates(environment);
}

function isConverged({ actual, expected }: ReturnType<typeof getStates>) {
  // The round trip removes the differences in prototypes and undefined fields.
  return isDeepStrictEqual(
    JSON.parse(JSON.stringify(actual)),
    JSON.parse(JSON.stringify(expected)),
  );
}

function createReport(environment: Environment, states: ReturnType<typeof getStates>) {
  const records = environment.servers.map((server) => server.records);
  const keptTexts = environment.servers.flatMap((server) => {
    const { drafts, replies } = environment.getStore(server).transcripts;
    const failedReplies = replies.pending$.peek().filter(({ state }) => state === "failed");
    return [...AGENT_IDS.map(drafts.getDraft), ...failedReplies.map(({ text }) => text)];
  });
  return {
    states,
    typedKeysByView: environment.keyLog.views.map(({ typedKeys }) => typedKeys),
    excusedKeys: Array.from(environment.keyLog.excusedKeys),
    receivedKeys: records.flatMap(({ keys }) => keys),
    writtenReplies: environment.writtenReplies,
    receivedReplies: splitReplies(records.flatMap(({ replies }) => replies)),
    /** In a draft, or shown as failed. */
    keptReplies: splitReplies(keptTexts),
    answers: records.flatMap(({ answers }) => answers),
    creations: records.flatMap(({ creations }) => creations),
    notificationTitles: environment.phone.adapters.notifier
      .getNotifications()
      .map(({ title }) => title),
  };
}

/** A refused reply returns to the draft, and is then sent together with the next one. */
function splitReplies(texts: string[]) {
  return texts.flatMap((text) => text.match(/\S+/g) ?? []);
}
