import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StatusBar,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import { PHOTO_VIEWER } from '../../../theme/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../../theme/typography';
import type { ScreenProps } from '../../../types/navigation';
import { PhotoThumbnail } from './PhotoThumbnail';
import { ZoomablePhoto } from './ZoomablePhoto';

export function PhotoViewerScreen({
  navigation,
  route,
}: ScreenProps<'PhotoViewer'>): ReactElement {
  const { fileNames, initialIndex, caption } = route.params;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [pageSize, setPageSize] = useState({ width, height });
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const pagerRef = useRef<ScrollView>(null);

  function scrollToPhoto(index: number): void {
    pagerRef.current?.scrollTo({ x: index * pageSize.width, animated: false });
    setCurrentIndex(index);
  }

  function formatPhotoTitle(index: number): string {
    return t('diary.photos.title', {
      photoNumber: index + 1,
      photoCount: fileNames.length,
    });
  }

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <StatusBar barStyle="light-content" />
      <View role="banner" style={styles.header}>
        <IconButton
          variant="plain"
          icon="close"
          color={PHOTO_VIEWER.text}
          accessibilityLabel={t('common.close')}
          onPress={navigation.goBack}
        />
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant="bodyBold"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.title}
          >
            {formatPhotoTitle(currentIndex)}
          </AppText>
          {caption ? (
            <AppText
              variant="caption"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={styles.title}
            >
              {caption}
            </AppText>
          ) : null}
        </View>
      </View>
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        tabIndex={0}
        bounces={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onLayout={({ nativeEvent }) => setPageSize(nativeEvent.layout)}
        onContentSizeChange={() => scrollToPhoto(currentIndex)}
        onScroll={({ nativeEvent: { contentOffset } }) =>
          setCurrentIndex(Math.round(contentOffset.x / pageSize.width))
        }
        style={styles.pager}
      >
        {fileNames.map((fileName, index) => (
          <ZoomablePhoto
            key={fileName}
            fileName={fileName}
            accessibilityLabel={formatPhotoTitle(index)}
            width={pageSize.width}
            height={pageSize.height}
          />
        ))}
      </ScrollView>
      {fileNames.length > 1 && (
        <View role="tablist" style={styles.thumbnails}>
          {fileNames.map((fileName, index) => (
            <Touchable
              key={fileName}
              role="tab"
              aria-label={formatPhotoTitle(index)}
              aria-selected={index === currentIndex}
              onPress={() => scrollToPhoto(index)}
              style={[styles.tab, index === currentIndex && styles.selectedTab]}
            >
              <View style={styles.thumbnail}>
                <PhotoThumbnail fileName={fileName} />
              </View>
            </Touchable>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: PHOTO_VIEWER.background },
  header: { flexDirection: 'row', alignItems: 'center', padding: SPACING.sm },
  titles: { flex: 1, marginRight: MIN_TOUCH_SIZE },
  title: { color: PHOTO_VIEWER.text, textAlign: 'center' },
  pager: { flex: 1 },
  thumbnails: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.lg,
  },
  tab: {
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.card,
  },
  selectedTab: { borderColor: PHOTO_VIEWER.text },
  thumbnail: { width: 52, height: 52 },
});
