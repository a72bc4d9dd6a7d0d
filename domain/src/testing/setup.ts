import fc from 'fast-check';

// A fixed seed makes every run reproducible. Set TEST_SEED to explore other inputs.
fc.configureGlobal({ seed: Number(process.env.TEST_SEED ?? 20270108) });
