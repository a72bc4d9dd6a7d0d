import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStrings } from '../../../i18n/strings';
import { IconButton } from '../../../ui/button';
import { Text } from '../../../ui/text';
import { createStyles } from '../../../ui/theme';
import { useAlerts, useCustomerDirectory } from '../queries';
import { businessStrings } from '../strings';

const MAX_SHOWN_COUNT = 99;

export function AlertsButton(): ReactNode {
  const t = useStrings(businessStrings);
  const styles = useStyles();
  const count = useAlerts(useCustomerDirectory())?.length ?? 0;

  return (
    <View>
      <IconButton
        variant="outlined"
        icon={Bell}
        label={t('alerts', { count })}
        onPress={() => router.navigate('/business/alerts')}
      />
      {count > 0 && (
        <View aria-hidden style={styles.counter}>
          <Text variant="label" color="surface" allowFontScaling={false}>
            {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  counter: {
    position: 'absolute',
    top: -4,
    right: -4,
    alignItems: 'center',
    minWidth: 20,
    paddingHorizontal: 4,
    paddingVertical: 1,
    borderRadius: 10,
    backgroundColor: colors.body,
    pointerEvents: 'none',
  },
}));
