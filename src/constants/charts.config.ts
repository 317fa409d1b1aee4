export const LINE_CHART = {
  plotHeight: 150,
  /** The plot with the margins that the chart library adds to it. */
  frameHeight: 172,
  lineThickness: 3,
  dashedLineThickness: 2,
  dashPattern: [4, 5],
  endPointRadius: 4,
  areaOpacity: 0.2,
};

export const DONUT_CHART = { radius: 96, innerRadius: 68, gapWidth: 2 };
