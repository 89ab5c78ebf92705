import { PixelRatio } from 'react-native';

/** Stands in for the phone's font size setting, which react-native-web always reports as 1. */
export function setReportedFontScale(fontScale: number): void {
  PixelRatio.getFontScale = () => fontScale;
}
