import { configureGlobal } from 'fast-check';

// A fixed seed makes every property test reproducible.
configureGlobal({ seed: 20270108 });
