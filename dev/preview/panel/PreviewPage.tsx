import {type ReactElement, useRef, useState} from 'react';

import type {Language} from '@gilnoon/domain';

import {type LaunchOptions, getPhoneUrl} from '../phone/PreviewHandle';
import {PHONE_SIZES, type PhoneSizeName} from '../phoneSizes';
import {Card} from './Card';
import {ChoiceGroup} from './ChoiceGroup';
import {ConditionControls} from './ConditionControls';
import {DataSourceBadge} from './DataSourceBadge';
import {EventList} from './EventList';
import {PositionControls} from './PositionControls';
import {WalkControls} from './WalkControls';
import {usePhone} from './usePhone';

export function PreviewPage(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [language, setLanguage] = useState<Language>(
    navigator.language.startsWith('ko') ? 'ko' : 'en',
  );
  const [sizeName, setSizeName] = useState<PhoneSizeName>(
    innerHeight > PHONE_SIZES['390x844'].height ? '390x844' : '360x640',
  );
  const [speedFactor, setSpeedFactor] = useState(5);
  const snapshot = usePhone(frameRef, speedFactor);

  const launchOptions: LaunchOptions = {
    language,
    conditions: {locationAccess: 'undetermined'},
  };

  return (
    <main>
      <div className="phone">
        <iframe
          ref={frameRef}
          title="Phone"
          src={getPhoneUrl(launchOptions)}
          {...PHONE_SIZES[sizeName]}
        />
        {snapshot?.conditions.isForeground === false && (
          <div className="lock-screen">Screen locked</div>
        )}
      </div>
      <div className="controls">
        <header>
          <h1>Gilnoon preview</h1>
          <DataSourceBadge />
        </header>
        {snapshot && (
          <>
            <WalkControls
              phone={snapshot.phone}
              speedFactor={speedFactor}
              onSpeedFactorChange={setSpeedFactor}
            />
            <PositionControls {...snapshot} />
            <ConditionControls {...snapshot} />
          </>
        )}
        <Card title="Device">
          <ChoiceGroup
            label="Language"
            choices={[
              ['한국어', 'ko'],
              ['English', 'en'],
            ]}
            value={language}
            onChange={setLanguage}
          />
          <ChoiceGroup
            label="Screen"
            choices={[
              ['390 × 844', '390x844'],
              ['360 × 640', '360x640'],
            ]}
            value={sizeName}
            onChange={setSizeName}
          />
          <div className="buttons">
            <button onClick={snapshot?.phone.restart}>Restart the app</button>
            <button onClick={() => snapshot?.phone.reinstall(launchOptions)}>
              Reinstall the app
            </button>
          </div>
        </Card>
      </div>
      <EventList
        events={snapshot?.events ?? []}
        onClear={() => snapshot?.phone.log.clear()}
      />
    </main>
  );
}
