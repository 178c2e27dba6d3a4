import { openURL } from 'expo-linking';
import { type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';
import { WebView } from 'react-native-webview';
import { ActionButton } from '../../components/common/ActionButton';
import { FailedView, LoadingView } from '../../components/common/PageStates';
import { StackPage } from '../../components/common/StackPage';
import { useBackButton } from '../../hooks/device/useBackButton';
import { themedStyles } from '../../hooks/look/usePalette';
import type { HostedPageProps } from './HostedPage.types';

/** A bank's own page. Some banks refuse a web view, so the browser is always on offer. */
export function HostedPage({ title, url, onLeave }: HostedPageProps): ReactElement {
  const styles = useStyles();
  const page = useRef<WebView>(null);
  const [canGoBack, setCanGoBack] = useState(false);
  useBackButton(canGoBack ? () => page.current?.goBack() : onLeave);
  return (
    <StackPage
      modal
      scroll={false}
      title={title}
      onLeave={onLeave}
      footer={
        <ActionButton variant="quiet" icon="open-outline" label="Open in your browser" onPress={() => openURL(url)} />
      }
    >
      <WebView
        ref={page}
        source={{ uri: url }}
        // No bank's cookies are left for the next person who signs in.
        incognito
        startInLoadingState
        onNavigationStateChange={(history) => setCanGoBack(history.canGoBack)}
        renderLoading={() => (
          <View style={styles.cover}>
            <LoadingView label="Opening the bank’s page" />
          </View>
        )}
        renderError={() => (
          <View style={styles.cover}>
            <FailedView onRetry={() => page.current?.reload()} />
          </View>
        )}
      />
    </StackPage>
  );
}

const useStyles = themedStyles((palette) => ({
  cover: { position: 'absolute', inset: 0, backgroundColor: palette.page },
}));
