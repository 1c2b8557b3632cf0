import {useAtom} from 'jotai';

import {settingsAtom} from '@/atoms/settings';
import type {Settings} from '@gilnoon/domain';

/** Returns one setting and its setter. The runtime stores each change. */
export function useSetting<Name extends keyof Settings>(
  name: Name,
): [Settings[Name], (value: Settings[Name]) => void] {
  const [settings, setSettings] = useAtom(settingsAtom);
  return [
    settings[name],
    value => setSettings(current => ({...current, [name]: value})),
  ];
}
