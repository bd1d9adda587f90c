import { registerRootComponent } from 'expo';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { App } from '../app/App';
import { nativeServices } from '../app/services/native/nativeServices';
import { browserServices } from './browser/browserServices';
import { seedSampleData } from './sampleData/seedSampleData';

const isBrowser = Platform.OS === 'web';
const services = isBrowser ? browserServices : nativeServices;
const isSampleDataRequested =
  process.env.EXPO_PUBLIC_SAMPLE_DATA === '1' ||
  (isBrowser && new URLSearchParams(location.search).has('sample'));

function DevelopmentApp() {
  const [isReady, setIsReady] = useState(!isSampleDataRequested);
  useEffect(() => {
    if (isSampleDataRequested) void seedSampleData(services).then(() => setIsReady(true));
  }, []);
  return isReady && <App services={services} />;
}

registerRootComponent(DevelopmentApp);
