import fc from 'fast-check';

fc.configureGlobal({ seed: 876, numRuns: 200 });
