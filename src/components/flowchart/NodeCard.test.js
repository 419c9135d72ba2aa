import { render, screen } from '@testing-library/react-native';
import Svg, { Rect } from 'react-native-svg';

import { lightColors } from '../../ui/theme';
import { NodeCard } from './NodeCard';

const TASK = { title: 'Get quotes', dueAt: null, delegatedTo: null, recurrence: null };

function Card({ state }) {
  const taskView = { task: TASK, state, color: '#FFC46B' };
  return (
    <Svg>
      <NodeCard taskView={taskView} colors={lightColors} now={0} formats={{}} />
    </Svg>
  );
}

test('a dashed outline is replaced when it becomes solid, because iOS would keep its dashes', () => {
  render(<Card state="delegated" />);
  const dashedOutline = screen.UNSAFE_getByType(Rect).instance;

  screen.rerender(<Card state="done" />);

  expect(screen.UNSAFE_getByType(Rect).instance === dashedOutline).toBe(false);
});
