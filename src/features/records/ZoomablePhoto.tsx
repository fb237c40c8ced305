import { type Dispatch, type ReactElement, type SetStateAction, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';

import { EmptyState } from '../../shared/ui/EmptyState';
import { scaleZoom, type Size, toggleZoom, translateZoom, type Zoom } from './zoom';

/** Points that a finger may move during a double tap. */
const TAP_DISTANCE = 24;

type ZoomablePhotoProps = {
  uri: string;
  label: string;
  viewport: Size;
  zoom: Zoom;
  setZoom: Dispatch<SetStateAction<Zoom>>;
};

export function ZoomablePhoto({ uri, label, viewport, zoom, setZoom }: ZoomablePhotoProps): ReactElement {
  const { t } = useTranslation('records');
  const [hasFailed, setHasFailed] = useState(false);
  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange }) => setZoom((current) => scaleZoom(current, scaleChange, viewport)),
  });
  const pan = usePanGesture({
    // At scale 1 the pager takes the swipe.
    enabled: zoom.scale > 1,
    onUpdate: ({ changeX, changeY }) => setZoom((current) => translateZoom(current, changeX, changeY, viewport)),
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: TAP_DISTANCE,
    onActivate: ({ x, y }) => setZoom((current) => toggleZoom(current, { x, y }, viewport)),
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  if (hasFailed) {
    return (
      <EmptyState
        icon="image"
        title={t('photos.unreadable')}
        message={t('photos.unreadableMessage')}
        style={viewport}
      />
    );
  }
  const transform = [{ translateX: zoom.x }, { translateY: zoom.y }, { scale: zoom.scale }];
  return (
    <GestureDetector gesture={gesture}>
      <View style={[styles.page, viewport]}>
        <Image
          accessible
          aria-label={label}
          source={{ uri }}
          resizeMode="contain"
          // Android would otherwise decode a local file at the size of the view, and the zoom would show no detail.
          resizeMethod="scale"
          onError={() => setHasFailed(true)}
          style={[viewport, { transform }]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  page: { overflow: 'hidden' },
});
