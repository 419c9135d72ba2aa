import { Path } from 'react-native-svg';

import { batchNodes } from '../../domain/canvas/overview';
import { DIMMED_OPACITY, getNodeStyle } from '../../domain/flowchart/nodeStyle';
import { useColors } from '../../ui/useTheme';

/** Draws nodes as bare shapes. The colour of a node's outline fills it, which shows at any size. */
export function OverviewNodes({ nodes, taskViewsById, isNodeDimmed }) {
  const colors = useColors();
  return batchNodes(nodes, taskViewsById, isNodeDimmed).map((batch) => {
    const { fill, stroke } = getNodeStyle(batch, colors);
    return (
      <Path
        key={batch.key}
        d={batch.path}
        fill={batch.state === 'blocked' || batch.state === 'done' ? stroke : fill}
        fillOpacity={batch.isDimmed ? DIMMED_OPACITY : 1}
      />
    );
  });
}
