import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { ConnectionBanner } from '../components/ConnectionBanner';
import { Emblem } from '../components/Emblem';
import { Explanation } from '../components/Explanation';
import { ContactsConsent } from '../components/friends/ContactsConsent';
import { FriendList } from '../components/friends/FriendList';
import { BookUser, Settings } from '../components/icons';
import { Screen } from '../components/Screen';
import { TabHeader } from '../components/TabHeader';
import { useStoreDispatch, useStoreSelector } from '../hooks/store';
import { useLasting } from '../hooks/useLasting';
import { openPermissionSettings } from '../redux/features/device/deviceThunks';
import {
  closeFriendsTab,
  openFriendsTab,
} from '../redux/features/friends/friendsThunks';
import { motion } from '../theme/tokens';

function Content() {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const { hasPermission, needsConsent, failure } = useStoreSelector(
    state => state.friends,
  );
  // An answer that is not immediate means that the system is asking.
  const isAsking = useLasting(needsConsent === undefined, motion.inMs);
  if (hasPermission === false)
    return (
      <Explanation
        picture={<Emblem icon={BookUser} />}
        title={t('permission.contacts.title')}
        text={t('permission.contacts.reason')}
        action={
          <Button
            icon={Settings}
            label={t('settings.title')}
            onPress={() => dispatch(openPermissionSettings('contacts'))}
          />
        }
      />
    );
  if (needsConsent === false || failure) return <FriendList />;
  return (
    (needsConsent || isAsking) && (
      <ContactsConsent canAgree={needsConsent === true} />
    )
  );
}

export function FindFriendsScreen() {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  useFocusEffect(
    useCallback(() => {
      dispatch(openFriendsTab());
      return () => dispatch(closeFriendsTab());
    }, [dispatch]),
  );
  return (
    <Screen>
      <TabHeader title={t('tabs.FindFriends')} />
      <ConnectionBanner />
      <Content />
    </Screen>
  );
}
