import { router, type ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Signpost from 'lucide-react-native/icons/signpost';
import { View } from 'react-native';

import { Page } from '@/components/page';
import { EmptyState } from '@/components/screen-states';
import { usePalette } from '@/hooks/use-palette';

export function UnknownPage() {
  return (
    <Page>
      <EmptyState
        icon={Signpost}
        title="There's nothing at this address"
        message="The link may be mistyped or cut short."
        action={{ label: 'Go to Home', onPress: () => router.dismissTo('/') }}
      />
    </Page>
  );
}

export function CrashPage({ retry }: ErrorBoundaryProps) {
  const palette = usePalette();
  return (
    <View style={{ flex: 1, backgroundColor: palette.ground }}>
      <EmptyState
        icon={CircleAlert}
        title="This screen stopped working"
        message="Your drafts are saved as you go."
        action={{ label: 'Try again', onPress: retry }}
      />
    </View>
  );
}
