import { type ReactElement, useRef, useState } from 'react';
import { ScrollView, type ScrollViewInstance, View } from 'react-native';

import { Photo } from '@/components/photos/Photo';
import { PhotoSheet } from '@/components/photos/PhotoSheet';
import { IconButton, Tag, Touchable } from '@/components/ui';

/** Fills its parent, and opens uncropped when pressed. */
function PhotoPage({ photoId, label }: { photoId: string; label: string }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable onPress={() => setIsOpen(true)} className="flex-1">
        <Photo photoId={photoId} size="full" label={label} className="flex-1" />
      </Touchable>
      <PhotoSheet isOpen={isOpen} onClose={() => setIsOpen(false)} photoId={photoId} label={label} />
    </>
  );
}

/** Full-width photos that page by swipe or by button. */
export function PhotoPager({ photoIds }: { photoIds: string[] }): ReactElement {
  const scrollView = useRef<ScrollViewInstance>(null);
  const [width, setWidth] = useState(0);
  const [pageIndex, setPageIndex] = useState(0);
  const pageCount = photoIds.length;

  function scrollByPages(pageOffset: number): void {
    scrollView.current?.scrollTo({ x: ((pageIndex + pageOffset + pageCount) % pageCount) * width });
  }

  return (
    <View
      className="aspect-square bg-fill"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <ScrollView
        ref={scrollView}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / Math.max(width, 1)))
        }
      >
        {photoIds.map((photoId, index) => (
          <View key={photoId} style={{ width, height: width }}>
            <PhotoPage photoId={photoId} label={`Photo ${index + 1} of ${pageCount}`} />
          </View>
        ))}
      </ScrollView>
      {pageCount > 1 && (
        <View className="absolute bottom-3 right-3 flex-row items-center gap-2">
          <IconButton
            icon="chevron-back"
            variant="outlined"
            label="Previous photo"
            onPress={() => scrollByPages(-1)}
          />
          <Tag label={`${pageIndex + 1} / ${pageCount}`} />
          <IconButton
            icon="chevron-forward"
            variant="outlined"
            label="Next photo"
            onPress={() => scrollByPages(1)}
          />
        </View>
      )}
    </View>
  );
}
