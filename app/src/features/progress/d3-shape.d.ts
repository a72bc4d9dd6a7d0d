// d3-shape ships no declarations, and the app only passes one of its curves to the chart library.
declare module 'd3-shape' {
  export type CurveFactory = (context: unknown) => unknown;
  export const curveMonotoneX: CurveFactory;
}
