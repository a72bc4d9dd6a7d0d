import { useQuery, type QueryStatus, type UseQueryResult } from '@tanstack/react-query';
import type { PhotoSize } from '@triada/domain/photos/photo';
import { Image } from 'expo-image';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStrings } from '../../i18n/strings';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { CONTROL_RADIUS, createStyles } from '../../ui/theme';
import { photoStrings } from './strings';
import { usePhotoStore } from './use-photo-store';

/** A download fails while this device is offline, or until the device that took the photo uploads it. */
const RETRY_INTERVAL_MS = 10_000;

export const PHOTO_QUERY_OPTIONS = {
  staleTime: Infinity,
  retry: false,
  refetchOnReconnect: true,
  refetchInterval: (query: { state: { status: QueryStatus } }): number | false =>
    query.state.status === 'error' ? RETRY_INTERVAL_MS : false,
};

function usePhotoUri(photoId: string, size: PhotoSize): UseQueryResult<string | null> {
  const photoStore = usePhotoStore();
  return useQuery({
    ...PHOTO_QUERY_OPTIONS,
    queryKey: ['photo', photoId, size],
    queryFn: () => photoStore.loadPhotoUri(photoId, size),
  });
}

interface PhotoProps {
  photoId: string;
  /** Describes the photo for screen readers. */
  label: string;
  /** The full size shows the thumbnail until it is available. */
  size?: PhotoSize;
  contentFit?: 'cover' | 'contain';
  /** Must determine the dimensions. */
  style: StyleProp<ViewStyle>;
}

/** Shows one of the user's own photos from the device, downloading it the first time. */
export function Photo({ size = 'thumbnail', ...props }: PhotoProps): ReactNode {
  const thumbnail = usePhotoUri(props.photoId, 'thumbnail');
  const uri = usePhotoUri(props.photoId, size).data ?? thumbnail.data;
  return <PhotoFrame {...props} uri={uri} hasFailed={thumbnail.errorUpdateCount > 0} />;
}

interface PhotoFrameProps extends Omit<PhotoProps, 'size'> {
  uri: string | null | undefined;
  hasFailed: boolean;
}

/** Shows a local file, or a placeholder while there is none. */
export function PhotoFrame({
  photoId,
  label,
  uri,
  hasFailed,
  contentFit,
  style,
}: PhotoFrameProps): ReactNode {
  const t = useStrings(photoStrings);
  const styles = useStyles();

  return (
    <View style={[styles.frame, style]}>
      {uri ? (
        // A copy in the image library's disk cache would outlive signing out.
        <Image
          source={{ uri }}
          cachePolicy="memory"
          recyclingKey={photoId}
          contentFit={contentFit}
          accessible
          accessibilityLabel={label}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        hasFailed && (
          <>
            <Icon icon={CloudOff} color="muted" />
            <Text variant="caption" align="center">
              {t('unavailable')}
            </Text>
          </>
        )
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    overflow: 'hidden',
    borderRadius: CONTROL_RADIUS,
    backgroundColor: colors.neutralTint,
  },
}));
