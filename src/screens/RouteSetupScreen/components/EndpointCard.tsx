import DoorOpen from 'lucide-react-native/icons/door-open';
import Flag from 'lucide-react-native/icons/flag';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {EndpointRole} from '@/navigation/routes';
import type {Entrance} from '@gilnoon/domain';

import type {Endpoint, Endpoints} from '../Endpoint';
import {useChooseEndpoint} from '../hooks/useChooseEndpoint';
import {EndpointRow} from './EndpointRow';
import {EntranceSheet} from './EntranceSheet';

interface EndpointCardProps {
  endpoints: Endpoints;
  onSelectEntrance(role: EndpointRole, entrance: Entrance): void;
}

function hasEntranceChoice(endpoint: Endpoint | null): boolean {
  return endpoint !== null && endpoint.place.entrances.length > 1;
}

/** The start and the destination. An entrance has its own row only where there is a choice. */
export function EndpointCard({
  endpoints,
  onSelectEntrance,
}: EndpointCardProps): ReactElement {
  const {t, i18n} = useTranslation('routeSetup');
  const chooseEndpoint = useChooseEndpoint(endpoints);
  const [sheetRole, setSheetRole] = useState<EndpointRole | null>(null);
  const {start, destination} = endpoints;
  const sheetEndpoint = sheetRole && endpoints[sheetRole];

  function renderEntranceRow(role: EndpointRole): ReactElement | null {
    const entrance = endpoints[role]?.entrance;
    return entrance && hasEntranceChoice(endpoints[role]) ? (
      <EndpointRow
        icon={DoorOpen}
        caption={t(`${role}.entranceCaption`)}
        value={entrance.label}
        actionLabel={t(`${role}.changeEntrance`)}
        onPress={() => setSheetRole(role)}
      />
    ) : null;
  }

  function getDestinationDetail(): string | undefined {
    if (!destination || hasEntranceChoice(destination)) {
      return undefined;
    }
    return destination.entrance?.label ?? i18n.t('place:entrance.unknown');
  }

  return (
    <View className="rounded-card bg-surface px-4">
      <EndpointRow
        icon={start ? Flag : LocateFixed}
        caption={t('start.caption')}
        value={start?.place.name ?? t('currentLocation')}
        actionLabel={t('start.change')}
        onPress={() => chooseEndpoint('start')}
      />
      {renderEntranceRow('start')}
      <View className="h-px bg-divider" />
      <EndpointRow
        icon={destination?.place.entrances.length === 1 ? DoorOpen : MapPin}
        caption={t('destination.caption')}
        detail={getDestinationDetail()}
        value={destination?.place.name ?? null}
        actionLabel={t(
          destination ? 'destination.change' : 'destination.choose',
        )}
        onPress={() => chooseEndpoint('destination')}
      />
      {renderEntranceRow('destination')}
      {sheetEndpoint && (
        <EntranceSheet
          title={t(`${sheetRole}.entranceTitle`)}
          endpoint={sheetEndpoint}
          onSelect={entrance => {
            onSelectEntrance(sheetRole, entrance);
            setSheetRole(null);
          }}
          onClose={() => setSheetRole(null)}
        />
      )}
    </View>
  );
}
