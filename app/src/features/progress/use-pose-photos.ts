import { listPhotoEntries, type PhotoEntry } from '@triada/domain/progress/entries';
import { POSES, type Pose } from '@triada/domain/progress/records';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { useStrings } from '../../i18n/strings';
import type { ChoiceProps } from '../../ui/option';
import { progressStrings } from './strings';
import type { BodyEntries } from './use-body-entries';

interface PosePhotos {
  /** Props for the control that selects the pose. */
  poseChoice: ChoiceProps<Pose> & { value: Pose };
  /** The photos of the selected pose, newest first. */
  photos: PhotoEntry[];
  openNewPhoto: () => void;
}

/** Reads the route's `pose` search parameter. */
export function usePoseParameter(): Pose | undefined {
  const { pose } = useLocalSearchParams<{ pose?: string }>();
  return POSES.find((candidate) => candidate === pose);
}

/** The selection resets when there is a new latest photo, so that a photo is visible as soon as it is saved. */
export function usePosePhotos(entries: BodyEntries): PosePhotos {
  const t = useStrings(progressStrings);
  const allPhotos = useMemo(() => listPhotoEntries(entries), [entries]);
  const [latestPhoto] = allPhotos;
  const defaultPose = usePoseParameter() ?? latestPhoto?.pose ?? 'front';
  const [selection, setSelection] = useState<{ pose: Pose; latestPhotoId: string | undefined }>();
  const pose = selection && selection.latestPhotoId === latestPhoto?.photoId ? selection.pose : defaultPose;

  return {
    poseChoice: {
      label: t('pose'),
      options: POSES.map((value) => ({ value, label: t(`pose.${value}`) })),
      value: pose,
      onChange: (value) => setSelection({ pose: value, latestPhotoId: latestPhoto?.photoId }),
    },
    photos: useMemo(() => allPhotos.filter((photo) => photo.pose === pose), [allPhotos, pose]),
    openNewPhoto: () => router.navigate(`/progress/new?view=photos&pose=${pose}`),
  };
}
