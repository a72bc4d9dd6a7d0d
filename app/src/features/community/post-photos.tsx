import { useQuery } from '@tanstack/react-query';
import type { PhotoSize } from '@triada/domain/photos/photo';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../i18n/strings';
import { usePorts } from '../../ports/ports';
import { useSession } from '../../sync/session-context';
import { Badge } from '../../ui/badge';
import { Row } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { Touchable } from '../../ui/touchable';
import { PHOTO_QUERY_OPTIONS, PhotoFrame } from '../photos/photo';
import { loadPostPhotoUri } from './photo-cache';
import { communityStrings } from './strings';

interface PhotoSlot {
  photoId: string;
  label: string;
  size: PhotoSize;
  style: { aspectRatio: number };
}

interface PhotoLayoutProps {
  photoIds: string[];
  renderPhoto: (slot: PhotoSlot) => ReactNode;
}

/** Lays out one photo, or a labelled before-and-after pair. */
export function PhotoLayout({ photoIds, renderPhoto }: PhotoLayoutProps): ReactNode {
  const t = useStrings(communityStrings);
  const [firstId, secondId] = photoIds;
  if (firstId === undefined) return null;
  if (secondId === undefined) {
    return renderPhoto({ photoId: firstId, label: t('photo'), size: 'full', style: styles.square });
  }

  const pair = [
    { photoId: firstId, label: t('before') },
    { photoId: secondId, label: t('after') },
  ];
  return (
    <Row gap={8}>
      {pair.map((photo) => (
        <View key={photo.label} style={styles.half}>
          {renderPhoto({ ...photo, size: 'thumbnail', style: styles.portrait })}
          <View aria-hidden style={styles.caption}>
            <Badge tone="neutral" label={photo.label} />
          </View>
        </View>
      ))}
    </Row>
  );
}

function PostPhoto({
  postId,
  size,
  ...props
}: PhotoSlot & { postId: string; contentFit?: 'contain' }): ReactNode {
  const session = useSession();
  const ports = usePorts();
  const photo = { postId, photoId: props.photoId, size };
  const { data: uri, errorUpdateCount } = useQuery({
    ...PHOTO_QUERY_OPTIONS,
    queryKey: ['postPhoto', photo],
    queryFn: () => loadPostPhotoUri(session, ports, photo),
    // The file may be evicted once the photo is off screen.
    gcTime: 0,
  });
  return <PhotoFrame {...props} uri={uri} hasFailed={errorUpdateCount > 0} />;
}

/** A post's photos. A tap shows one uncropped. */
export function PostPhotos({ postId, photoIds }: { postId: string; photoIds: string[] }): ReactNode {
  const t = useStrings(communityStrings);
  const [enlargedSlot, setEnlargedSlot] = useState<PhotoSlot & { postId: string }>();

  return (
    <>
      <PhotoLayout
        photoIds={photoIds}
        renderPhoto={(slot) => (
          <Touchable
            aria-label={t('enlargePhoto', { label: slot.label })}
            onPress={() => setEnlargedSlot({ ...slot, postId })}
          >
            <PostPhoto {...slot} postId={postId} />
          </Touchable>
        )}
      />
      {enlargedSlot && (
        <Sheet title={enlargedSlot.label} onClose={() => setEnlargedSlot(undefined)}>
          <PostPhoto {...enlargedSlot} size="full" contentFit="contain" style={styles.portrait} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  square: { aspectRatio: 1 },
  portrait: { aspectRatio: 3 / 4 },
  half: { flex: 1 },
  caption: {
    position: 'absolute',
    left: 8,
    right: 8,
    bottom: 8,
    alignItems: 'flex-start',
    pointerEvents: 'none',
  },
});
