import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createAuthSessionsQuery } from '../../api/accounts';
import type { RootScreenProps } from '../../shared/navigation/routes';
import { spacing } from '../../shared/theme/tokens';
import { Avatar } from '../../shared/ui/Avatar';
import { ListRow } from '../../shared/ui/ListRow';
import { RowGroup } from '../../shared/ui/RowGroup';
import { Screen } from '../../shared/ui/Screen';
import { SectionHeader } from '../../shared/ui/SectionHeader';
import { Text } from '../../shared/ui/Text';
import { useAccount, useAccountState } from '../../state/context';
import { AuthSessionList } from './AuthSessionList';
import { SignOutRow } from './SignOutRow';

export function AccountScreen({ navigation }: RootScreenProps<'Account'>): ReactElement {
  const { t } = useTranslation('account');
  const user = useAccountState((state) => state.user);
  const authSessionsQuery = useQuery(createAuthSessionsQuery(useAccount().api));

  return (
    <Screen onRefresh={authSessionsQuery.refetch}>
      <View style={styles.identity}>
        <Avatar initials={user.initials} size={72} />
        <Text variant="subtitle" align="center" style={styles.name}>
          {user.name}
        </Text>
        <Text color="secondary" align="center" style={styles.email}>
          {user.email}
        </Text>
      </View>
      <RowGroup>
        <ListRow icon="location_on" title={t('depot')} subtitle={t('depotHint')} value={user.depot.name} />
        <ListRow icon="key" title={t('changePassword.title')} onPress={() => navigation.navigate('ChangePassword')} />
      </RowGroup>
      <SectionHeader title={t('phones.title')} />
      <AuthSessionList query={authSessionsQuery} />
      <RowGroup>
        <SignOutRow />
        <ListRow
          variant="danger"
          icon="delete"
          title={t('delete.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingVertical: spacing.sm },
  name: { marginTop: spacing.md },
  email: { maxWidth: '100%' },
});
