import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { CHECKED_TRIAL_COUNT } from '@/domain/foodStatus';

const ICON_WIDTH = 18;
const ICON_HEIGHT = 34;
const SPOON_PATH =
  'M8 1c4 0 7 4.5 7 9 0 3.5-2 6-5 7l.5 13.5a2.5 2.5 0 0 1-5 0L6 17c-3-1-5-3.5-5-7 0-4.5 3-9 7-9z';

/** Three spoon icons, one of which fills for each trial. */
export function TrialCountIndicator({
  trialCount,
  color,
}: {
  trialCount: number;
  color: string;
}): ReactElement {
  return (
    <Svg aria-hidden width={CHECKED_TRIAL_COUNT * ICON_WIDTH} height={ICON_HEIGHT}>
      {Array.from({ length: CHECKED_TRIAL_COUNT }, (_, index) => (
        <Path
          key={index}
          d={SPOON_PATH}
          transform={`translate(${index * ICON_WIDTH} 0)`}
          fill={color}
          fillOpacity={index < trialCount ? 1 : 0.28}
        />
      ))}
    </Svg>
  );
}
