import ioniconsUrl from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';
import interBoldUrl from '../../assets/fonts/Inter-Bold.ttf';
import interMediumUrl from '../../assets/fonts/Inter-Medium.ttf';
import interRegularUrl from '../../assets/fonts/Inter-Regular.ttf';
import interSemiBoldUrl from '../../assets/fonts/Inter-SemiBold.ttf';

const FONT_URLS = {
  'Inter-Regular': interRegularUrl,
  'Inter-Medium': interMediumUrl,
  'Inter-SemiBold': interSemiBoldUrl,
  'Inter-Bold': interBoldUrl,
  Ionicons: ioniconsUrl,
};

/** Registers the font families that the native projects bundle. */
export async function loadFonts(): Promise<void> {
  await Promise.all(
    Object.entries(FONT_URLS).map(async ([family, url]) => {
      document.fonts.add(await new FontFace(family, `url("${url}")`).load());
    }),
  );
}
