import {useAtomValue} from 'jotai';
import {type ReactElement, useEffect} from 'react';
import {View} from 'react-native';

import {guidanceViewAtom} from '@/atoms/guidance';
import {ScreenFrame} from '@/components/ScreenFrame';
import {useAppRuntime} from '@/runtime/AppRuntimeContext';

import {EndGuidanceSheet} from './components/EndGuidanceSheet';
import {GuidancePanel} from './components/GuidancePanel';
import {useAndroidBackButton} from './hooks/useAndroidBackButton';
import {useGuidanceEnd} from './hooks/useGuidanceEnd';

export function GuidanceScreen(): ReactElement {
  const {guidance, services} = useAppRuntime();
  const view = useAtomValue(guidanceViewAtom);
  const {isConfirming, requestEnd, cancelEnd} = useGuidanceEnd(view);

  useEffect(() => services.keepAwake.acquire(), [services]);
  useAndroidBackButton(requestEnd);

  return (
    <ScreenFrame>
      <View
        testID="guidance-screen"
        className="flex-1 px-4 py-2"
        // The gestures reach only a view that is the native parent of its children.
        collapsable={false}
        onMagicTap={guidance.repeat}
        onAccessibilityMagicTap={guidance.repeat}
        onAccessibilityEscape={requestEnd}>
        {view && <GuidancePanel view={view} onEnd={requestEnd} />}
      </View>
      {view && isConfirming && (
        <EndGuidanceSheet view={view} onClose={cancelEnd} />
      )}
    </ScreenFrame>
  );
}
