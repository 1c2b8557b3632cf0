import {createMemoryKeyValueStore} from '../../dev/standIns/simulatedStorage';
import version1 from '../../test/fixtures/guidance-plan-v1.json';
import {loadStoredPlan} from './storedPlan';

// The fixture stands for the phones in use and is never regenerated.
test('a walk stored as version 1 opens whole', () => {
  const storage = createMemoryKeyValueStore();
  storage.setString('guidance.plan', JSON.stringify(version1));

  const {plan, offsetM} = version1;
  expect(loadStoredPlan(storage)).toMatchObject({plan, offsetM});
});
