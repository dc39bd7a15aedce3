import campusFile from '../../../config/campus.json';
import type { ServerAdapters } from '../../../functions/src/context';
import { createFunctions } from '../../../functions/src/createFunctions';
import * as entry from '../../../functions/src/index';
import { parseCampusSettings } from '../../../src/domain/campusSettings';

const campus = parseCampusSettings(campusFile);

test('the production entry exports every function that createFunctions returns', () => {
  const functions = createFunctions({ campus } as ServerAdapters);
  expect(Object.keys(entry).sort()).toEqual(Object.keys(functions).sort());
});

test.each(['copyDisplayName', 'deduplicateDeviceToken'])('%s is deployed with retries', (name) => {
  expect(entry[name].__endpoint.eventTrigger.retry).toBe(true);
});
