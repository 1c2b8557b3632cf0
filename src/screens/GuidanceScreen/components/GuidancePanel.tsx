import type {ReactElement} from 'react';

import type {GuidanceView} from '@/atoms/guidance';

import {useGuidanceLayout} from '../hooks/useGuidanceLayout';
import {useInstructionContent} from '../hooks/useInstructionContent';
import {GuidanceControls} from './GuidanceControls';
import {GuidanceDial} from './GuidanceDial';
import {InstructionCard} from './InstructionCard';
import {RouteProgress} from './RouteProgress';

interface GuidancePanelProps {
  view: GuidanceView;
  onEnd(): void;
}

export function GuidancePanel({view, onEnd}: GuidancePanelProps): ReactElement {
  const layout = useGuidanceLayout();
  const content = useInstructionContent(view);
  return (
    <>
      {layout.hasProgress && (
        <RouteProgress view={view} contentWidth={layout.contentWidth} />
      )}
      <InstructionCard content={content} layout={layout} />
      <GuidanceDial content={content} />
      <GuidanceControls state={view.state} layout={layout} onEnd={onEnd} />
    </>
  );
}
