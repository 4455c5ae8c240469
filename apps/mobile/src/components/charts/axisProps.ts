import type { BarChartPropsType, LineChartPropsType } from 'react-native-gifted-charts';
import { FONT_FAMILIES, type ThemeColours } from '../../theme';

/** The width of the labels to the left of a plot. */
export const Y_AXIS_WIDTH = 34;

/** Axis labels keep their size under large text, since they would overlap. Readouts scale. */
export const AXIS_TEXT_STYLE = { fontFamily: FONT_FAMILIES.medium, fontSize: 11, lineHeight: 16 };

type AxisProps = Omit<BarChartPropsType & LineChartPropsType, 'data'>;

/** Returns the chart library's props for a plot with light rules, and no labels below it. */
export function buildAxisProps(colours: ThemeColours, plotWidth: number): AxisProps {
  return {
    width: plotWidth,
    endSpacing: 0,
    disableScroll: true,
    allowFontScaling: false,
    rulesType: 'solid',
    rulesColor: colours.border,
    xAxisColor: colours.border,
    xAxisLabelsHeight: 0,
    yAxisThickness: 0,
    yAxisLabelWidth: Y_AXIS_WIDTH,
    yAxisLabelContainerStyle: { justifyContent: 'flex-start' },
    yAxisTextStyle: { ...AXIS_TEXT_STYLE, color: colours.textSecondary },
  };
}
