import { useEffect, useState } from 'react';
import { useSharedValue, withSequence, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { advanceScene } from '../../domain/canvas/scene';
import { durations } from '../../ui/theme';

/** Follows `graph` from `initialScene` on, and animates each change of the scene's geometry. */
export function useScene(initialScene, graph, attention) {
  const [storedScene, setStoredScene] = useState(initialScene);
  const [settledRevision, setSettledRevision] = useState(initialScene.revision);
  const animatedRevision = useSharedValue(initialScene.revision);

  const scene =
    storedScene.graph === graph ? storedScene : advanceScene(storedScene, graph, attention);
  if (scene !== storedScene) setStoredScene(scene);
  const { revision } = scene;
  const isInTransition = revision !== settledRevision;

  useEffect(() => {
    if (!isInTransition) return;
    animatedRevision.set(
      withSequence(
        withTiming(revision - 1, { duration: 0 }),
        withTiming(revision, { duration: durations.medium }, (isFinished) => {
          if (isFinished) scheduleOnRN(setSettledRevision, revision);
        }),
      ),
    );
  }, [animatedRevision, isInTransition, revision]);

  return { scene, animatedRevision, isInTransition };
}
