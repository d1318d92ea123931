import fc from "fast-check";

// Property tests repeat the same cases in every run. Another PROPERTY_SEED tries new ones.
fc.configureGlobal({ seed: Number(process.env.PROPERTY_SEED ?? 1) });
