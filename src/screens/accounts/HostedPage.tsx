import { dismissAuthSession, openAuthSessionAsync } from 'expo-web-browser';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { LINK_RETURN_ADDRESS } from '../../../core/accounts/api';
import { ActionButton } from '../../components/common/ActionButton';
import { FailedView, LoadingView } from '../../components/common/PageStates';
import { StackPage } from '../../components/common/StackPage';
import { useBackButton } from '../../hooks/device/useBackButton';
import { themedStyles } from '../../hooks/look/usePalette';
import { PageElsewhere } from './PageElsewhere';
import type { HostedPageProps } from './HostedPage.types';

/** A bank's own page. Some banks refuse a web view, so the system's browser sheet is always on offer. */
export function HostedPage({ needsBrowser = false, ...page }: HostedPageProps): ReactElement {
  const [inBrowser, setInBrowser] = useState(needsBrowser);
  return inBrowser ? <InBrowserSheet {...page} /> : <InWebView {...page} onUseBrowser={() => setInBrowser(true)} />;
}

/** If it fails, as when a sheet is open already, the button that calls it is still there. */
const openSheet = (url: string): Promise<unknown> =>
  openAuthSessionAsync(url, LINK_RETURN_ADDRESS, { preferEphemeralSession: true }).catch(() => null);

function InBrowserSheet({ title, url, onLeave }: HostedPageProps): ReactElement {
  useBackButton(onLeave);
  useEffect(() => {
    void openSheet(url);
    // Android has no way to close its sheet.
    return Platform.OS === 'ios' ? dismissAuthSession : undefined;
  }, [url]);
  return <PageElsewhere title={title} place="page" onOpen={() => void openSheet(url)} onLeave={onLeave} />;
}

function InWebView({
  title,
  url,
  onLeave,
  onUseBrowser,
}: HostedPageProps & { onUseBrowser: () => void }): ReactElement {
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
      footer={<ActionButton variant="quiet" icon="open-outline" label="Open in your browser" onPress={onUseBrowser} />}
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
