import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Masthead } from '@/components/brand/Masthead';
import { Announced } from '@/components/ui/Announced';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ScreenBody } from '@/components/ui/Screen';
import { Spinner } from '@/components/ui/Spinner';
import { Caption, Text } from '@/components/ui/Text';
import type { PageSource } from '@/device/pages';

const TIMEOUT_MS = 10_000;
const UNAVAILABLE = 'Welcome page unavailable — connect to the internet';

const PAGES = {
  welcome: { title: 'Welcome page', comfort: 'Your projects work without it.' },
  privacy: { title: 'Privacy policy', comfort: 'The privacy policy loads from the same place.' },
};

interface HostedPageProps {
  source: PageSource;
  page: keyof typeof PAGES;
}

/** One of the two pages that come from the internet. The app's mark stands in until it has loaded. */
export function HostedPage({ source: { siteUrl, View: PageView }, page }: HostedPageProps) {
  const { title, comfort } = PAGES[page];
  const start = siteUrl === null ? 'failed' : 'loading';
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>(start);

  useEffect(() => {
    if (status !== 'loading') return;
    const timer = setTimeout(() => setStatus('failed'), TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status]);

  return (
    <View className="flex-1">
      {siteUrl !== null && status !== 'failed' && (
        <PageView
          url={`${siteUrl.replace(/\/$/, '')}/${page}.html`}
          title={title}
          // Web views report a failed load as a success too, so a failure stands.
          onLoad={() => setStatus((current) => (current === 'loading' ? 'loaded' : current))}
          onFail={() => setStatus('failed')}
        />
      )}
      {status !== 'loaded' && (
        <View className="absolute inset-0 bg-page">
          <ScreenBody>
            <View className="grow justify-evenly gap-4 px-2">
              <Masthead />
              <View className="min-h-48">
                {status === 'loading' ? (
                  <Spinner label={`Loading the ${title.toLowerCase()}`} />
                ) : (
                  <Card className="items-center gap-2">
                    <Icon name="cloud-offline-outline" size={32} color="muted" />
                    <Announced message={UNAVAILABLE} className="max-w-full">
                      <Text weight="semibold" className="text-center">
                        {UNAVAILABLE}
                      </Text>
                    </Announced>
                    <Caption className="text-center">{comfort}</Caption>
                    <Button
                      label="Retry"
                      icon="refresh"
                      variant="tint"
                      onPress={() => setStatus(start)}
                      className="my-1 min-w-28"
                    />
                  </Card>
                )}
              </View>
            </View>
          </ScreenBody>
        </View>
      )}
    </View>
  );
}
