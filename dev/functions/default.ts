import { onRequest } from 'firebase-functions/https';
import { createContext } from '../../functions/src/context';
import { createFunctions } from '../../functions/src/createFunctions';
import { rollOutlook } from '../../functions/src/timetable/rollOutlook';
import { forEachVerifiedStudent } from '../../functions/src/timetable/scheduledSync';
import { DEV_CAMPUS } from '../campus';
import { initializeServer } from './initializeServer';

const adapters = initializeServer(DEV_CAMPUS);

export = {
  ...createFunctions(adapters),
  /** The control server calls this when the clock moves to another date. */
  rollOutlooksOnRequest: onRequest(async (_request, response) => {
    const context = createContext(adapters);
    await forEachVerifiedStudent(context.database, (uid) => rollOutlook(context, uid));
    response.sendStatus(204);
  }),
};
