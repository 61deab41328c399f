import type { BreathingPlan } from '@tidelle/core';
import { useTranslation } from 'react-i18next';
import { Defs, LinearGradient, Path, Stop, Svg } from 'react-native-svg';

import { useTheme } from '../../hooks/useTheme';
import { Column, Row, Text } from '../common';

const WIDTH = 340;
const HEIGHT = 104;
const MARGIN = 4;
const EMPTY_Y = HEIGHT - MARGIN;

function buildCurvePath({ steps, breathSeconds }: BreathingPlan): string {
  let [x, y] = [MARGIN, EMPTY_Y];
  let path = `M${x} ${y}`;
  for (const step of steps) {
    const endX = x + ((WIDTH - 2 * MARGIN) * step.seconds) / breathSeconds;
    const endY = step.endsFull ? MARGIN : EMPTY_Y;
    const middleX = (x + endX) / 2;
    path += `C${middleX} ${y} ${middleX} ${endY} ${endX} ${endY}`;
    [x, y] = [endX, endY];
  }
  return path;
}

/** One breath drawn as a wave, with each step's label below its segment. */
export function BreathingDiagram({ plan }: { plan: BreathingPlan }) {
  const { t } = useTranslation();
  const { primary } = useTheme().colors;
  const curvePath = buildCurvePath(plan);
  return (
    <Column accessible gap="sm">
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient id="breathFill" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={primary} stopOpacity={0.45} />
            <Stop offset={1} stopColor={primary} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Path
          d={curvePath}
          fill="url(#breathFill)"
          stroke={primary}
          strokeWidth={3}
          strokeLinecap="round"
        />
      </Svg>
      <Row>
        {plan.steps.map(({ action, seconds }, index) => (
          <Text key={index} variant="label" align="center" style={{ flex: seconds }}>
            {t(`wellbeing.breathing.steps.${action}`, { seconds })}
          </Text>
        ))}
      </Row>
    </Column>
  );
}
