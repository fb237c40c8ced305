import { NativeModules } from 'react-native';

/** The app's own modules, exported by ios/Turnout/NativeModules.m. */
type IosModules = {
  TurnoutLaunchUrl: { consumeUrl(): Promise<string | null | undefined> };
  TurnoutWidgets: { updateTimeline(timelineJson: string): Promise<void> };
};

export const iosModules = NativeModules as IosModules;
