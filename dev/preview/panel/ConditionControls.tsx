import type {ReactElement} from 'react';

import type {LocationAccess} from '@/services/sensors';

import {Card} from './Card';
import {ChoiceGroup} from './ChoiceGroup';
import type {PhoneSnapshot} from './usePhone';

export function ConditionControls({
  phone: {state},
  conditions,
}: PhoneSnapshot): ReactElement {
  /** Answers the prompt that is still to come. After that, visits the system settings, which backgrounds the app. */
  function changeAccess(access: LocationAccess): void {
    if (conditions.locationAccess === 'undetermined') {
      state.update({permissionAnswer: access});
      return;
    }
    state.update({isForeground: false, locationAccess: access});
    state.update({isForeground: conditions.isForeground});
  }

  return (
    <Card title="System">
      <ChoiceGroup
        label="Permission"
        choices={[
          ['Granted', 'granted'],
          ['Approximate', 'approximate'],
          ['Denied', 'denied'],
          ['Off', 'services_off'],
        ]}
        value={
          conditions.locationAccess === 'undetermined'
            ? conditions.permissionAnswer
            : conditions.locationAccess
        }
        onChange={changeAccess}
      />
      <ChoiceGroup
        label="App"
        choices={[
          ['Foreground', true],
          ['Background', false],
        ]}
        value={conditions.isForeground}
        onChange={isForeground => state.update({isForeground})}
      />
      <ChoiceGroup
        label="Backend"
        choices={[
          ['Normal', 'normal'],
          ['Slow', 'slow'],
          ['Offline', 'offline'],
          ['Refusing', 'refusing'],
        ]}
        value={conditions.backendMode}
        onChange={backendMode => state.update({backendMode})}
      />
    </Card>
  );
}
