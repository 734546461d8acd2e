import { type ReactNode, useRef, useState } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";

interface ImagePagerProps {
  urls: readonly string[];
  initialIndex?: number;
  isLocked?: boolean;
  /** The distance of the page dots from the bottom edge. */
  dotsOffset?: number;
  renderPage: (url: string, index: number) => ReactNode;
}

/** Window-wide pages with dots. */
export function ImagePager({
  urls,
  initialIndex = 0,
  isLocked,
  dotsOffset = 12,
  renderPage,
}: ImagePagerProps) {
  const { width } = useWindowDimensions();
  const scrollView = useRef<ScrollView>(null);
  const [pageIndex, setPageIndex] = useState(initialIndex);
  return (
    <View className="grow">
      <ScrollView
        ref={scrollView}
        horizontal
        pagingEnabled
        scrollEnabled={!isLocked}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onContentSizeChange={() =>
          scrollView.current?.scrollTo({ x: pageIndex * width, animated: false })
        }
        onScroll={(event) => setPageIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
      >
        {urls.map((url, index) => (
          <View key={url} className="h-full flex-row">
            {renderPage(url, index)}
          </View>
        ))}
      </ScrollView>
      {urls.length > 1 && (
        <View
          aria-hidden
          className="absolute flex-row gap-1.5 self-center rounded-full bg-black/45 px-2 py-1.5"
          style={{ bottom: dotsOffset }}
        >
          {urls.map((url, index) => (
            <View
              key={url}
              className={`h-1.5 w-1.5 rounded-full ${index === pageIndex ? "bg-white" : "bg-white/40"}`}
            />
          ))}
        </View>
      )}
    </View>
  );
}
