import { type ReactElement, useEffect, useRef, useState } from 'react';
import { type NativeScrollEvent, ScrollView, StyleSheet, View } from 'react-native';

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
  const scrollRef = useRef<ScrollView>(null);
  const pageOffset = index * viewport.width;
  const [initialOffset] = useState({ x: pageOffset, y: 0 });
  const visibleIndexRef = useRef(index);
  const [zoom, setZoom] = useState(INITIAL_ZOOM);

  useEffect(() => {
    if (visibleIndexRef.current !== index) scrollRef.current?.scrollTo({ x: pageOffset, animated: false });
  }, [index, pageOffset]);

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
    <ScrollView
      ref={scrollRef}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      scrollEnabled={zoom.scale === 1}
      contentOffset={initialOffset}
      onContentSizeChange={() => scrollRef.current?.scrollTo({ x: pageOffset, animated: false })}
      onScroll={({ nativeEvent }) => handleScroll(nativeEvent)}
      scrollEventThrottle={16}
      style={StyleSheet.absoluteFill}
    >
      {photos.map((photo, pageIndex) => (
        <View key={photo.id} style={viewport}>
          {/* Only the current photo and its neighbours are decoded. */}
          {Math.abs(pageIndex - index) <= 1 && (
            <ZoomablePhoto
              uri={getPhotoUri(account, photo)}
              label={describePhoto(photo, pageIndex, photos.length)}
              viewport={viewport}
              zoom={pageIndex === index ? zoom : INITIAL_ZOOM}
              setZoom={setZoom}
            />
          )}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
