import {useState} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {useAnimatedStyle, useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {
  INITIAL_VIEWPORT,
  panViewport,
  zoomViewport,
} from '../../utilities/graph/viewport';

/**
 * Pinch and pan for the graph. During a gesture, `gestureStyle` transforms the
 * drawn picture on the UI thread. When it ends, `viewport` changes and the graph
 * is redrawn, sharp and with new labels. `drawingStyle` inverts the part of
 * `gestureStyle` that is already drawn, so that the redraw causes no jump.
 */
const useGraphViewport = canvasSize => {
  const [viewport, setViewport] = useState(INITIAL_VIEWPORT);
  const liveViewport = useSharedValue(INITIAL_VIEWPORT);

  const commitViewport = () => {
    'worklet';
    scheduleOnRN(setViewport, liveViewport.get());
  };
  const panGesture = Gesture.Pan()
    .averageTouches(true)
    .onChange(({changeX, changeY}) => {
      liveViewport.set(
        panViewport(liveViewport.get(), {x: changeX, y: changeY}, canvasSize),
      );
    })
    .onEnd(commitViewport);
  const pinchGesture = Gesture.Pinch()
    .onChange(({scaleChange, focalX, focalY}) => {
      const focalPoint = {
        x: focalX - canvasSize.width / 2,
        y: focalY - canvasSize.height / 2,
      };
      liveViewport.set(
        zoomViewport(liveViewport.get(), scaleChange, focalPoint),
      );
    })
    .onEnd(commitViewport);

  const gestureStyle = useAnimatedStyle(() => {
    const {x, y, scale} = liveViewport.get();
    return {transform: [{translateX: x}, {translateY: y}, {scale}]};
  });
  const drawingStyle = {
    transform: [
      {scale: 1 / viewport.scale},
      {translateX: -viewport.x},
      {translateY: -viewport.y},
    ],
  };

  const replaceViewport = nextViewport => {
    liveViewport.set(nextViewport);
    setViewport(nextViewport);
  };

  return {
    viewport,
    gesture: Gesture.Simultaneous(panGesture, pinchGesture),
    gestureStyle,
    drawingStyle,
    zoomBy: factor =>
      replaceViewport(zoomViewport(viewport, factor, {x: 0, y: 0})),
    resetViewport: () => replaceViewport(INITIAL_VIEWPORT),
  };
};

export default useGraphViewport;
