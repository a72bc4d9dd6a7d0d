import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '../../i18n/strings';
import { CARD_RADIUS } from '../../ui/theme';
import { Photo } from '../photos/photo';
import { plateStrings } from './strings';

const styles = StyleSheet.create({
  thumbnail: { width: 44, height: 44 },
  banner: { aspectRatio: 2, borderRadius: CARD_RADIUS },
});

interface PlatePhotoProps {
  photoId: string;
  variant?: keyof typeof styles;
}

export function PlatePhoto({ photoId, variant = 'banner' }: PlatePhotoProps): ReactNode {
  const t = useStrings(plateStrings);
  const size = variant === 'banner' ? 'full' : 'thumbnail';
  return <Photo photoId={photoId} label={t('photoLabel')} size={size} style={styles[variant]} />;
}
