import { createFunctions } from '../../functions/src/createFunctions';
import { FEED_LINK_CAMPUS } from '../campus';
import { initializeServer } from './initializeServer';

const functions = createFunctions(initializeServer(FEED_LINK_CAMPUS));

// Only callables have `stream`. The triggers are omitted: both codebases share one database, so
// each would fire twice.
export = Object.fromEntries(
  Object.entries(functions).filter(([, handler]) => 'stream' in (handler as object)),
);
