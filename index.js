// Defines crypto.getRandomValues, which uuid needs, so it must come first.
import 'react-native-get-random-values';

import { AppRegistry, Platform } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/app/App';
import { handleNotificationEvent, runBackgroundFetch } from './src/app/background-tasks';
import { createAppRuntime } from './src/app/create-app-runtime';
import { registerBackgroundFetch } from './src/platform/native/background-fetch';
import { createNativePlatform } from './src/platform/native/create-native-platform';
import { registerAndroidWidgets } from './src/platform/native/widgets/android-widgets';

const platform = createNativePlatform();
const runtime = createAppRuntime(platform);

function Root() {
  return <App runtime={runtime} />;
}

AppRegistry.registerComponent(appName, () => Root);

// The system also runs this file without mounting Root, so these handlers are registered outside React.
platform.scheduler.registerBackgroundHandler((event) => handleNotificationEvent(runtime, event));
registerBackgroundFetch(() => runBackgroundFetch(runtime));
if (Platform.OS === 'android') registerAndroidWidgets();
