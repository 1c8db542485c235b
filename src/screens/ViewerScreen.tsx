import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { PermissionPrompt } from '../components/PermissionPrompt';
import { Screen } from '../components/Screen';
import { Viewer } from '../components/viewer/Viewer';
import { useStoreSelector } from '../hooks/store';
import { selectMessage } from '../redux/features/history/historySelectors';
import { nightPalette } from '../theme/palettes';
import { Themed } from '../theme/Themed';
import type { ScreenProps } from '../types/navigation';
import { visualIn } from '../utils/media/content';

/** Dark in every theme. It closes when its message is deleted or expires. */
export function ViewerScreen({ navigation, route }: ScreenProps<'Viewer'>) {
  const { chatId, id } = route.params;
  const message = useStoreSelector(state => selectMessage(state, chatId, id));
  const media = visualIn(message?.content);
  const mustClose = useIsFocused() && !media;
  useEffect(() => {
    if (mustClose) navigation.goBack();
  }, [mustClose, navigation]);
  return (
    <Themed palette={nightPalette}>
      {message && media ? (
        <Viewer message={message} media={media} onBack={navigation.goBack} />
      ) : (
        <Screen>{null}</Screen>
      )}
      <PermissionPrompt name="media" />
    </Themed>
  );
}
