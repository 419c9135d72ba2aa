export function FlowchartView() {
  return null;
}
