import { onRequest } from 'firebase-functions/https';
import { createFunctions, rollAllOutlooks } from '../../functions/src/createFunctions';
import { DEV_CAMPUS } from '../campus';
import { initializeServer } from './initializeServer';

const adapters = initializeServer(DEV_CAMPUS);

export = {
  ...createFunctions(adapters),
  /** The control server calls this when the clock moves to another date. */
  rollOutlooksOnRequest: onRequest(async (_request, response) => {
    await rollAllOutlooks(adapters);
    response.sendStatus(204);
  }),
};
