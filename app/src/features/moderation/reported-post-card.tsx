import type { ReportedPost } from '@triada/domain/moderation/endpoints';
import { sumBy } from 'es-toolkit/math';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../i18n/strings';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ConfirmButton } from '../../ui/confirm-button';
import { Column, Row } from '../../ui/layout';
import { Footnote } from '../../ui/notice';
import { Text } from '../../ui/text';
import { PostBody } from '../community/post-body';
import { communityStrings } from '../community/strings';
import { useModerationActions } from './queries';
import { moderationStrings } from './strings';

function ReportSummary({ post: { reasons, hiddenReason } }: { post: ReportedPost }): ReactNode {
  const t = useStrings(moderationStrings);
  const tCommunity = useStrings(communityStrings);
  return (
    <Card tone="danger">
      <Text variant="strong" color="danger">
        {t('reportCount', { count: sumBy(reasons, ({ reportCount }) => reportCount) })}
      </Text>
      {reasons.map(({ reason, reportCount }) => (
        <Row key={reason}>
          <Text style={styles.reason}>{tCommunity(`reason.${reason}`)}</Text>
          <Text variant="strong">{reportCount}</Text>
        </Row>
      ))}
      {hiddenReason && (
        <Text variant="label" color="danger">
          {t('hiddenFor', { reason: tCommunity(`reason.${hiddenReason}`) })}
        </Text>
      )}
    </Card>
  );
}

export function ReportedPostCard({ post, onHide }: { post: ReportedPost; onHide: () => void }): ReactNode {
  const t = useStrings(moderationStrings);
  const tCommunity = useStrings(communityStrings);
  const { reviewPost, setBan } = useModerationActions();
  const name = post.authorName;
  const actions = post.hiddenReason
    ? [{ label: t('restore'), icon: Eye, onPress: () => reviewPost(post.id, { action: 'restore' }) }]
    : [
        { label: t('dismiss'), icon: Check, onPress: () => reviewPost(post.id, { action: 'dismiss' }) },
        { label: t('hide'), icon: EyeOff, onPress: onHide },
      ];

  return (
    <Card>
      <Column role="article" aria-label={tCommunity('postBy', { name })}>
        <PostBody post={post} />
        <ReportSummary post={post} />
        <Row wrap gap={8}>
          {actions.map((action) => (
            <View key={action.label} style={styles.action}>
              <Button variant="secondary" {...action} />
            </View>
          ))}
        </Row>
        {post.isAuthorBanned ? (
          <Footnote icon={Ban} text={t('banned')} />
        ) : (
          <ConfirmButton
            // An open confirmation must not pass to another author when the list recycles this card.
            key={post.id}
            icon={Ban}
            label={t('ban')}
            title={t('banTitle', { name })}
            message={t('banDetail')}
            confirmLabel={t('confirmBan')}
            onConfirm={() => setBan(post.authorId, true)}
          />
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ reason: { flex: 1 }, action: { flexGrow: 1 } });
