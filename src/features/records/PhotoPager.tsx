import { type ReactElement, useEffect, useRef, useState } from 'react';
import { FlatList, type NativeScrollEvent, StyleSheet, View } from 'react-native';

import type { Photo } from '../../domain/day-records';
import { useAccount } from '../../state/context';
import { getPhotoUri } from '../../state/photo-actions';
import { describePhoto } from './photo-texts';
import { INITIAL_ZOOM, type Size } from './zoom';
import { ZoomablePhoto } from './ZoomablePhoto';

type PhotoPagerProps = { photos: readonly Photo[]; index: number; onIndexChange: (index: number) => void };

export function PhotoPager(props: PhotoPagerProps): ReactElement {
  const [viewport, setViewport] = useState<Size | null>(null);
  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent: { layout } }) => setViewport({ width: layout.width, height: layout.height })}
    >
      {viewport !== null && viewport.width > 0 && (
        // Page offsets depend on the width and the photo count, so a change of either starts a new list.
        <PageList key={`${viewport.width}-${props.photos.length}`} {...props} viewport={viewport} />
      )}
    </View>
  );
}

function PageList({ photos, index, onIndexChange, viewport }: PhotoPagerProps & { viewport: Size }): ReactElement {
  const account = useAccount();
  const listRef = useRef<FlatList<Photo>>(null);
  const [initialIndex] = useState(index);
  const visibleIndexRef = useRef(index);
  const [zoom, setZoom] = useState(INITIAL_ZOOM);

  useEffect(() => {
    if (visibleIndexRef.current !== index) listRef.current?.scrollToIndex({ index, animated: false });
  }, [index]);

  function handleScroll({ contentOffset, layoutMeasurement }: NativeScrollEvent): void {
    // A list that another screen has hidden reports offset 0, which is no change of page.
    if (layoutMeasurement.width === 0) return;
    const visibleIndex = Math.round(contentOffset.x / layoutMeasurement.width);
    if (visibleIndex === visibleIndexRef.current || photos[visibleIndex] === undefined) return;
    visibleIndexRef.current = visibleIndex;
    setZoom(INITIAL_ZOOM);
    onIndexChange(visibleIndex);
  }

  return (
    <FlatList
      ref={listRef}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      scrollEnabled={zoom.scale === 1}
      data={photos}
      keyExtractor={({ id }) => id}
      initialScrollIndex={initialIndex}
      initialNumToRender={1}
      windowSize={3}
      getItemLayout={(_, itemIndex) => ({
        index: itemIndex,
        length: viewport.width,
        offset: itemIndex * viewport.width,
      })}
      onScroll={({ nativeEvent }) => handleScroll(nativeEvent)}
      scrollEventThrottle={16}
      renderItem={({ item, index: itemIndex }) => (
        <ZoomablePhoto
          uri={getPhotoUri(account, item)}
          label={describePhoto(item, itemIndex, photos.length)}
          viewport={viewport}
          zoom={itemIndex === index ? zoom : INITIAL_ZOOM}
          setZoom={setZoom}
        />
      )}
      style={StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
