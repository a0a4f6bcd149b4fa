import { useThemeColor } from 'heroui-native/hooks';
import { HEADROOM, PLOT_HEIGHT } from './PlotCard';

/** The chart library's settings for a plot with a baseline, a dashed reference line and no grid. */
export function usePlainPlot(max: number, reference?: number) {
  const [accent, muted, border] = useThemeColor(['accent', 'muted', 'border']);
  return {
    color: accent,
    height: PLOT_HEIGHT,
    maxValue: max,
    yAxisExtraHeight: HEADROOM,
    yAxisLabelWidth: 0,
    yAxisThickness: 0,
    xAxisColor: border,
    endSpacing: 0,
    hideRules: true,
    hideYAxisText: true,
    disableScroll: true,
    showReferenceLine1: reference !== undefined,
    referenceLine1Position: reference,
    referenceLine1Config: { color: muted, dashWidth: 3, dashGap: 4, thickness: 1 },
  };
}
